package main

import (
	"fmt"
	"log"
	"os"
	"path/filepath"

	"github.com/gliderlabs/ssh"
	"github.com/pkg/sftp"
	gossh "golang.org/x/crypto/ssh"
)

// sshPolicy makes the server stricter or older than its defaults.
type sshPolicy struct {
	oneTimeCode string
	cipher      string
}

func newSSHServer(stateDirectory, homeDirectory string, demoLogin login, policy sshPolicy) (*ssh.Server, error) {
	hostKey, err := loadSecret(filepath.Join(stateDirectory, "host_key"), generatePrivateKey)
	if err != nil {
		return nil, err
	}
	userKey, err := gossh.ParsePrivateKey([]byte(demoLogin.PrivateKey))
	if err != nil {
		return nil, fmt.Errorf("parse user key: %w", err)
	}

	server := &ssh.Server{
		Handler: func(session ssh.Session) { serveShell(session, homeDirectory) },
		SubsystemHandlers: map[string]ssh.SubsystemHandler{
			"sftp": func(session ssh.Session) { serveSFTP(session, homeDirectory) },
		},
		PasswordHandler: func(ctx ssh.Context, password string) bool {
			return demoLogin.matchesPassword(ctx.User(), password)
		},
		PublicKeyHandler: func(ctx ssh.Context, key ssh.PublicKey) bool {
			isKnownKey := ssh.KeysEqual(key, userKey.PublicKey()) || isAuthorizedKey(homeDirectory, key)
			return ctx.User() == demoLogin.Username && isKnownKey
		},
	}
	if policy.oneTimeCode != "" {
		server.PasswordHandler, server.PublicKeyHandler = nil, nil
		server.KeyboardInteractiveHandler = func(ctx ssh.Context, challenge gossh.KeyboardInteractiveChallenge) bool {
			return demoLogin.matchesPassword(ctx.User(), askSecret(challenge, "Password: ")) &&
				askSecret(challenge, "Verification code: ") == policy.oneTimeCode
		}
	}
	if policy.cipher != "" {
		server.ServerConfigCallback = func(ssh.Context) *gossh.ServerConfig {
			return &gossh.ServerConfig{Config: gossh.Config{Ciphers: []string{policy.cipher}}}
		}
	}
	return server, server.SetOption(ssh.HostKeyPEM(hostKey))
}

// askSecret returns the client's answer to prompt, or "" if it gave none.
func askSecret(challenge gossh.KeyboardInteractiveChallenge, prompt string) string {
	answers, err := challenge("", "", []string{prompt}, []bool{false})
	if err != nil {
		return ""
	}
	return answers[0]
}

// isAuthorizedKey reports whether .ssh/authorized_keys in homeDirectory lists key.
func isAuthorizedKey(homeDirectory string, key ssh.PublicKey) bool {
	remainingLines, err := os.ReadFile(filepath.Join(homeDirectory, ".ssh", "authorized_keys"))
	for err == nil {
		var authorizedKey ssh.PublicKey
		authorizedKey, _, _, remainingLines, err = ssh.ParseAuthorizedKey(remainingLines)
		if err == nil && ssh.KeysEqual(key, authorizedKey) {
			return true
		}
	}
	return false
}

func serveSFTP(session ssh.Session, homeDirectory string) {
	server, err := sftp.NewServer(session, sftp.WithServerWorkingDirectory(homeDirectory))
	if err == nil {
		err = server.Serve()
	}
	if err != nil {
		log.Printf("serve SFTP: %v", err)
	}
}
