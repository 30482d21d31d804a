package main

import (
	"io"
	"log"
	"os"
	"os/exec"

	"github.com/creack/pty"
	"github.com/gliderlabs/ssh"
)

func serveShell(session ssh.Session, homeDirectory string) {
	arguments := []string{"--login"}
	if session.RawCommand() != "" {
		arguments = []string{"-c", session.RawCommand()}
	}
	command := exec.CommandContext(session.Context(), "bash", arguments...)
	command.Dir = homeDirectory
	command.Env = []string{"HOME=" + homeDirectory, "PATH=" + os.Getenv("PATH"), "SHELL=" + command.Path, "LANG=C.UTF-8"}

	runCommand := runWithPipes
	if _, _, hasTerminal := session.Pty(); hasTerminal {
		runCommand = runWithTerminal
	}
	if err := runCommand(session, command); command.ProcessState == nil {
		log.Printf("start shell: %v", err)
	}
	// Exit fails only if the client has already closed the session.
	_ = session.Exit(command.ProcessState.ExitCode())
}

func runWithPipes(session ssh.Session, command *exec.Cmd) error {
	input, err := command.StdinPipe()
	if err != nil {
		return err
	}
	command.Stdout = session
	command.Stderr = session.Stderr()
	go copyThenClose(input, session)
	return command.Run()
}

func runWithTerminal(session ssh.Session, command *exec.Cmd) error {
	request, windowChanges, _ := session.Pty()
	command.Env = append(command.Env, "TERM="+request.Term)
	terminal, err := pty.Start(command)
	if err != nil {
		return err
	}
	go func() {
		for window := range windowChanges {
			_ = pty.Setsize(terminal, &pty.Winsize{Rows: uint16(window.Height), Cols: uint16(window.Width)})
		}
	}()
	go copyThenClose(terminal, session)
	// Reading a PTY ends with EIO when the shell exits.
	_, _ = io.Copy(session, terminal)
	return command.Wait()
}

// copyThenClose discards errors, which only mean that the command or the session has ended.
func copyThenClose(destination io.WriteCloser, source io.Reader) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
