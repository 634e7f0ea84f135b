//go:build faults

package faults_test

import (
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"syscall"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// postgresServer is a PostgreSQL cluster in a temporary directory.
type postgresServer struct {
	url           string
	port          string
	dataDirectory string
	// credential is nil unless the suite runs as root, which PostgreSQL refuses.
	credential *syscall.Credential
	process    *exec.Cmd
}

func startPostgres(t *testing.T) *postgresServer {
	// The parent of t.TempDir is inaccessible to another user.
	dataDirectory, err := os.MkdirTemp("", "isara-faults-postgres-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(dataDirectory)) })
	port := findFreePort(t)
	p := &postgresServer{url: "postgres://postgres@127.0.0.1:" + port + "/postgres?sslmode=disable", port: port, dataDirectory: dataDirectory}
	if os.Geteuid() == 0 {
		p.credential = lookUpCredential(t, "nobody")
		require.NoError(t, os.Chown(dataDirectory, int(p.credential.Uid), int(p.credential.Gid)))
	}
	output, err := p.buildCommand(t, "initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync").CombinedOutput()
	require.NoErrorf(t, err, "initdb: %s", output)
	t.Cleanup(p.crash)
	p.start(t)
	return p
}

func lookUpCredential(t *testing.T, username string) *syscall.Credential {
	account, err := user.Lookup(username)
	require.NoError(t, err)
	uid, err := strconv.Atoi(account.Uid)
	require.NoError(t, err)
	gid, err := strconv.Atoi(account.Gid)
	require.NoError(t, err)
	return &syscall.Credential{Uid: uint32(uid), Gid: uint32(gid)}
}

func findPostgresProgram(t *testing.T, name string) string {
	if path, err := exec.LookPath(name); err == nil {
		return path
	}
	const debianPattern = "/usr/lib/postgresql/*/bin/"
	paths, err := filepath.Glob(debianPattern + name)
	require.NoError(t, err)
	require.NotEmptyf(t, paths, "%s is neither on PATH nor in %s", name, debianPattern)
	return paths[len(paths)-1]
}

func (p *postgresServer) buildCommand(t *testing.T, name string, args ...string) *exec.Cmd {
	command := exec.Command(findPostgresProgram(t, name), append([]string{"-D", p.dataDirectory}, args...)...)
	command.Dir = p.dataDirectory
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential}
	return command
}

func (p *postgresServer) start(t *testing.T) {
	process := p.buildCommand(t, "postgres", "-h", "127.0.0.1", "-p", p.port, "-c", "unix_socket_directories=")
	require.NoError(t, process.Start())
	p.process = process
	waitUntil(t, "PostgreSQL accepted a connection", func() bool {
		connection, err := pgx.Connect(t.Context(), p.url)
		return err == nil && connection.Close(t.Context()) == nil
	})
}

// crash is an immediate shutdown: it writes no checkpoint, so the next start replays the write-ahead log.
func (p *postgresServer) crash() {
	if p.process != nil {
		_ = p.process.Process.Signal(syscall.SIGQUIT) // Fails only for a process that has exited.
		_ = p.process.Wait()
	}
}

// dropConnections terminates every other client connection, several times so that some are mid-transaction.
func (p *postgresServer) dropConnections(t *testing.T) {
	const repeatCount = 10
	connection, err := pgx.Connect(t.Context(), p.url)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	ticks := time.Tick(pollInterval)
	for range repeatCount {
		_, err := connection.Exec(t.Context(), `
			SELECT pg_terminate_backend(pid) FROM pg_stat_activity
			WHERE backend_type = 'client backend' AND pid <> pg_backend_pid()`)
		require.NoError(t, err)
		<-ticks
	}
}
