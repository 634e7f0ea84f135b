// Package serverprocess runs the production binary as a child process on loopback.
package serverprocess

import (
	"context"
	"fmt"
	"maps"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"time"
)

const (
	startTimeout          = time.Minute
	readinessPollInterval = 20 * time.Millisecond
)

// defaultEnvironment holds the required variables of the gateways that a caller does not use.
var defaultEnvironment = map[string]string{
	"LISTEN_HOST":             "127.0.0.1",
	"OPERATOR_EMAIL":          "support@isara.test",
	"SMTP_HOST":               "smtp.invalid",
	"MAIL_FROM":               "code@isara.test",
	"KANNEL_URL":              "http://kannel.invalid/cgi-bin/sendsms",
	"KANNEL_USERNAME":         "isara",
	"KANNEL_PASSWORD":         "unused",
	"ID_CHECK_URL":            "http://id-check.invalid/sessions",
	"ID_CHECK_API_KEY":        "unused",
	"ID_CHECK_WEBHOOK_SECRET": "dW51c2Vk",
}

// Process is a running server.
type Process struct {
	URL string
	PID int
	// LogPath names the file that receives the server's output.
	LogPath string

	command *exec.Cmd
	exited  chan struct{}
	exitErr error
}

// Build compiles cmd/server into outputDirectory and returns the binary's path.
func Build(ctx context.Context, outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "server")
	output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "isara/backend/cmd/server").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build cmd/server: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// FindFreePort returns a loopback port on which nothing listens.
func FindFreePort() (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	defer listener.Close()
	_, port, err := net.SplitHostPort(listener.Addr().String())
	return port, err
}

// Start runs the binary and waits until it is ready. The end of ctx kills it.
// variables needs DATABASE_URL, REDIS_URL, SECRET_KEY and PHOTO_DIRECTORY; PORT defaults to a free port.
func Start(ctx context.Context, binaryPath string, variables map[string]string) (process *Process, err error) {
	port := variables["PORT"]
	if port == "" {
		if port, err = FindFreePort(); err != nil {
			return nil, err
		}
	}
	serverURL := "http://127.0.0.1:" + port
	environment := map[string]string{"PORT": port, "PUBLIC_URL": serverURL}
	maps.Copy(environment, defaultEnvironment)
	maps.Copy(environment, variables)

	logFile, err := os.CreateTemp(filepath.Dir(binaryPath), "server-*.log")
	if err != nil {
		return nil, err
	}
	defer logFile.Close()
	command := exec.CommandContext(ctx, binaryPath)
	command.Stdout, command.Stderr = logFile, logFile
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	if err := command.Start(); err != nil {
		return nil, err
	}
	process = &Process{URL: serverURL, PID: command.Process.Pid, LogPath: logFile.Name(), command: command, exited: make(chan struct{})}
	go func() {
		process.exitErr = command.Wait()
		close(process.exited)
	}()
	if err := process.waitUntilReady(ctx); err != nil {
		process.Kill()
		output, _ := os.ReadFile(process.LogPath) // The output only adds detail to err.
		return nil, fmt.Errorf("%w\n%s", err, output)
	}
	return process, nil
}

// Kill sends SIGKILL and waits for the exit. It may be called again.
func (p *Process) Kill() {
	_ = p.command.Process.Kill() // Fails only for a process that has exited.
	<-p.exited
}

// Stop sends SIGTERM, waits for the exit, and returns an error unless the exit status is 0.
func (p *Process) Stop() error {
	_ = p.command.Process.Signal(syscall.SIGTERM) // Fails only for a process that has exited.
	<-p.exited
	return p.exitErr
}

func (p *Process) waitUntilReady(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, p.URL+"/healthz", nil)
	if err != nil {
		return err
	}
	for {
		if response, err := http.DefaultClient.Do(request); err == nil {
			_ = response.Body.Close()
			if response.StatusCode == http.StatusOK {
				return nil
			}
		}
		select {
		case <-p.exited:
			return fmt.Errorf("server exited before it was ready: %s", p.command.ProcessState)
		case <-ctx.Done():
			return fmt.Errorf("server was not ready within startTimeout %s: %w", startTimeout, ctx.Err())
		case <-time.After(readinessPollInterval):
		}
	}
}
