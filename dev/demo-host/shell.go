package main

import (
	"bytes"
	"io"
	"log"
	"os/exec"
	"syscall"

	"github.com/creack/pty"
	"github.com/gliderlabs/ssh"
)

// defaultPath omits the developer's PATH, where npm puts a pm2 whose daemon nothing would stop.
const defaultPath = "/usr/local/bin:/usr/bin:/bin"

func serveShell(session ssh.Session, homeDirectory string) {
	arguments := []string{"--login"}
	if session.RawCommand() != "" {
		arguments = []string{"-c", session.RawCommand()}
	}
	command := exec.CommandContext(session.Context(), "bash", arguments...)
	command.Dir = homeDirectory
	command.Env = []string{"HOME=" + homeDirectory, "PATH=" + defaultPath, "SHELL=" + command.Path, "LANG=C.UTF-8"}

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
	terminal, err := pty.StartWithSize(command, toWinsize(request.Window))
	if err != nil {
		return err
	}
	go func() {
		for window := range windowChanges {
			_ = pty.Setsize(terminal, toWinsize(window))
		}
	}()
	go func() {
		copyThenClose(terminal, session)
		// A pending read keeps the PTY open, so closing it does not hang up the shell.
		_ = command.Process.Signal(syscall.SIGHUP)
	}()
	// Reading a PTY ends with EIO when the shell exits.
	_, _ = io.Copy(terminalWriter{session}, terminal)
	return command.Wait()
}

// terminalWriter sends a bare line feed as a vertical tab, which terminals treat alike. The SSH library would prepend
// a carriage return, and so garble full-screen programs.
type terminalWriter struct{ session ssh.Session }

func (writer terminalWriter) Write(output []byte) (int, error) {
	output = bytes.ReplaceAll(output, []byte("\n"), []byte("\v"))
	return writer.session.Write(bytes.ReplaceAll(output, []byte("\r\v"), []byte("\r\n")))
}

//nolint:gosec // A terminal has far fewer than 65,536 rows or columns.
func toWinsize(window ssh.Window) *pty.Winsize {
	return &pty.Winsize{Rows: uint16(window.Height), Cols: uint16(window.Width)}
}

// copyThenClose discards errors, which only mean that the command or the session has ended.
func copyThenClose(destination io.WriteCloser, source io.Reader) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
