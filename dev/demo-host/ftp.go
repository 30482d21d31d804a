package main

import (
	"crypto/tls"
	"errors"
	"fmt"
	"net"

	ftpserver "github.com/fclairamb/ftpserverlib"
	"github.com/spf13/afero"
)

// ftpDriver serves plain FTP and explicit FTPS on one port.
type ftpDriver struct {
	listener  net.Listener
	tlsConfig *tls.Config
	files     afero.Fs
	login     login
}

func newFTPServer(stateDirectory, homeDirectory string, demoLogin login, listener net.Listener) (*ftpserver.FtpServer, error) {
	certificate, err := loadCertificate(stateDirectory)
	if err != nil {
		return nil, err
	}
	return ftpserver.NewFtpServer(&ftpDriver{
		listener:  listener,
		tlsConfig: &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12},
		files:     afero.NewBasePathFs(afero.NewOsFs(), homeDirectory),
		login:     demoLogin,
	}), nil
}

func (driver *ftpDriver) GetSettings() (*ftpserver.Settings, error) {
	return &ftpserver.Settings{
		Listener:                driver.listener,
		ActiveTransferPortNon20: true,
		// The library's MLSD and MLST show neither modes nor links, and its LIST shows both.
		DisableMLSD: true,
		DisableMLST: true,
	}, nil
}

func (driver *ftpDriver) GetTLSConfig() (*tls.Config, error) {
	return driver.tlsConfig, nil
}

func (*ftpDriver) ClientConnected(ftpserver.ClientContext) (string, error) {
	return "Siteskiff demo host", nil
}

func (*ftpDriver) ClientDisconnected(ftpserver.ClientContext) {}

func (driver *ftpDriver) AuthUser(_ ftpserver.ClientContext, username, password string) (ftpserver.ClientDriver, error) {
	if !driver.login.matchesPassword(username, password) {
		return nil, errors.New("login incorrect")
	}
	return driver.files, nil
}

// WrapPassiveListener moves listener, which the library binds to all interfaces, to the loopback interface. It replaces
// the listener in place, because the library keeps the original pointer to set deadlines.
func (*ftpDriver) WrapPassiveListener(listener net.Listener) (net.Listener, error) {
	tcpListener, isTCP := listener.(*net.TCPListener)
	if !isTCP {
		return nil, fmt.Errorf("unexpected passive listener type %T", listener)
	}
	if err := tcpListener.Close(); err != nil {
		return nil, err
	}
	loopbackListener, err := listenOnLoopback(0)
	if err != nil {
		return nil, err
	}
	*tcpListener = *loopbackListener
	return tcpListener, nil
}
