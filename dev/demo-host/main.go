// Command demo-host serves a directory on the loopback interface, for development and end-to-end tests.
//
// It prints its login as one line of JSON, then runs until its standard input closes.
package main

import (
	"encoding/json"
	"flag"
	"fmt"
	"io"
	"log"
	"net"
	"os"
	"path/filepath"
)

type announcement struct {
	login
	SSHPort int `json:"sshPort"`
	FTPPort int `json:"ftpPort"`
}

func main() {
	if err := run(); err != nil {
		log.Fatal(err)
	}
}

func run() error {
	stateDirectory := flag.String("state-directory", "", "holds the generated secrets and the served directory, home")
	sshPort := flag.Int("ssh-port", 0, "SSH port; 0 selects a free one")
	ftpPort := flag.Int("ftp-port", 0, "FTP and explicit FTPS port; 0 selects a free one")
	var policy sshPolicy
	flag.StringVar(&policy.oneTimeCode, "one-time-code", "", "if set, an SSH login needs the password and then this code")
	flag.StringVar(&policy.cipher, "ssh-cipher", "", "if set, the only cipher that SSH offers")
	flag.Parse()

	demoLogin, err := loadLogin(*stateDirectory)
	if err != nil {
		return err
	}
	homeDirectory := filepath.Join(*stateDirectory, "home")
	sshServer, err := newSSHServer(*stateDirectory, homeDirectory, demoLogin, policy)
	if err != nil {
		return err
	}
	sshListener, err := listenOnLoopback(*sshPort)
	if err != nil {
		return err
	}
	go func() { log.Fatal(sshServer.Serve(sshListener)) }()

	ftpListener, err := listenOnLoopback(*ftpPort)
	if err != nil {
		return err
	}
	ftpServer, err := newFTPServer(*stateDirectory, homeDirectory, demoLogin, ftpListener)
	if err != nil {
		return err
	}
	go func() { log.Fatal(ftpServer.ListenAndServe()) }()

	message := announcement{login: demoLogin, SSHPort: getPort(sshListener), FTPPort: getPort(ftpListener)}
	if err := json.NewEncoder(os.Stdout).Encode(message); err != nil {
		return fmt.Errorf("print login: %w", err)
	}
	_, err = io.Copy(io.Discard, os.Stdin)
	return err
}

func listenOnLoopback(port int) (*net.TCPListener, error) {
	return net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1), Port: port})
}

func getPort(listener *net.TCPListener) int {
	return listener.Addr().(*net.TCPAddr).Port
}
