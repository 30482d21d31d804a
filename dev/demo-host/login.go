package main

import (
	"crypto/ed25519"
	"crypto/rand"
	"crypto/subtle"
	"encoding/pem"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	gossh "golang.org/x/crypto/ssh"
)

// login is generated for each state directory, because the demo shell runs as the developer.
type login struct {
	Username   string `json:"username"`
	Password   string `json:"password"`
	PrivateKey string `json:"privateKey"`
}

func loadLogin(stateDirectory string) (login, error) {
	password, passwordErr := loadSecret(filepath.Join(stateDirectory, "password"), generatePassword)
	privateKey, keyErr := loadSecret(filepath.Join(stateDirectory, "id_ed25519"), generatePrivateKey)
	return login{Username: "deploy", Password: string(password), PrivateKey: string(privateKey)}, errors.Join(passwordErr, keyErr)
}

func (expected login) matchesPassword(username, password string) bool {
	return username == expected.Username && subtle.ConstantTimeCompare([]byte(password), []byte(expected.Password)) == 1
}

// loadSecret reads path, after creating it with the result of generateSecret if it does not exist.
func loadSecret(path string, generateSecret func() ([]byte, error)) ([]byte, error) {
	secret, err := os.ReadFile(path)
	if !errors.Is(err, fs.ErrNotExist) {
		return secret, err
	}
	if secret, err = generateSecret(); err != nil {
		return nil, fmt.Errorf("generate %s: %w", path, err)
	}
	return secret, os.WriteFile(path, secret, 0o600)
}

func generatePassword() ([]byte, error) {
	return []byte(rand.Text()), nil
}

func generatePrivateKey() ([]byte, error) {
	_, privateKey, err := ed25519.GenerateKey(nil)
	if err != nil {
		return nil, err
	}
	block, err := gossh.MarshalPrivateKey(privateKey, "demo")
	if err != nil {
		return nil, err
	}
	return pem.EncodeToMemory(block), nil
}
