// Package test exercises the server through HTTP, configured as the release entry configures it. Each test has its
// own PostgreSQL database and SMTP listener.
package test
