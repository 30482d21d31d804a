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

func newSSHServer(stateDirectory, homeDirectory string, demoLogin login) (*ssh.Server, error) {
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
	return server, server.SetOption(ssh.HostKeyPEM(hostKey))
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
