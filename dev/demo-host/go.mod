module siteskiff/demo-host

go 1.26.8

require (
	github.com/creack/pty v1.1.25
	github.com/fclairamb/ftpserverlib v0.35.2
	github.com/gliderlabs/ssh v0.3.8
	github.com/pkg/sftp v1.13.13
	github.com/spf13/afero v1.16.1
	golang.org/x/crypto v0.62.0
)

require (
	github.com/anmitsu/go-shlex v0.0.0-20200514113438-38f4b401e2be // indirect
	github.com/kr/fs v0.1.0 // indirect
	golang.org/x/sys v0.51.0 // indirect
	golang.org/x/text v0.45.0 // indirect
)
