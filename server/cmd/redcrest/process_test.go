package main

import (
	"encoding/json"
	"fmt"
	"log"
	"maps"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"redcrest/server/internal/adapter/smtp/smtptest"
	"redcrest/server/internal/database"
	"redcrest/server/internal/servertest"
)

const serverSecret = "a-test-secret-of-at-least-32-characters"

// binaryPath is the production binary, which TestMain builds outside the checkout.
var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "redcrest-binary-")
	if err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "redcrest")
	if output, err := exec.Command("go", "build", "-tags", "nomsgpack", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		log.Panicf("build the production binary: %v\n%s", err, output)
	}
	m.Run()
}

// deployment is one installation: its settings, and an SMTP server and a Redis server of its own.
type deployment struct {
	t        *testing.T
	settings map[string]string
	smtp     *smtptest.Server
	redis    *servertest.RedisServer
	db       *gorm.DB
}

func newDeployment(t *testing.T, databaseURL string) *deployment {
	t.Helper()
	db, err := database.Open(databaseURL, 2, time.Now)
	require.NoError(t, err)
	pool, err := db.DB()
	require.NoError(t, err)
	t.Cleanup(func() { _ = pool.Close() })

	d := &deployment{t: t, db: db, smtp: smtptest.Start(t), redis: servertest.StartRedis(t)}
	d.settings = map[string]string{
		"DATABASE_URL":       databaseURL,
		"DATABASE_POOL_SIZE": "8",
		"REDIS_URL":          "redis://" + d.redis.Address,
		"HOST":               "127.0.0.1",
		"PORT":               "0",
		"METRICS_ADDRESS":    "127.0.0.1:0",
		"SERVER_SECRET":      serverSecret,
		"SMTP_HOST":          "127.0.0.1",
		"SMTP_PORT":          strconv.Itoa(d.smtp.Port),
		"SMTP_SECURITY":      "none",
		"SMTP_FROM":          "codes@example.com",
		// The binary uses the real clock. It is about noon in this zone, so no test runs across midnight.
		"HOME_TIME_ZONE": fmt.Sprintf("Etc/GMT%+d", time.Now().UTC().Hour()-12),
	}
	return d
}

// withSettings returns a copy of the deployment with some settings replaced.
func (d *deployment) withSettings(overrides map[string]string) *deployment {
	changed := *d
	changed.settings = maps.Clone(d.settings)
	maps.Copy(changed.settings, overrides)
	return &changed
}

// buildCommand runs in an empty directory. It inherits only the variables through which PostgreSQL clients authenticate.
func (d *deployment) buildCommand(arguments ...string) *exec.Cmd {
	command := exec.CommandContext(d.t.Context(), binaryPath, arguments...)
	command.Dir, command.Env = d.t.TempDir(), []string{}
	for _, variable := range os.Environ() {
		if strings.HasPrefix(variable, "PG") || strings.HasPrefix(variable, "HOME=") {
			command.Env = append(command.Env, variable)
		}
	}
	for name, value := range d.settings {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

func (d *deployment) runCommand(arguments ...string) string {
	d.t.Helper()
	output, err := d.buildCommand(arguments...).CombinedOutput()
	require.NoError(d.t, err, "redcrest %v: %s", arguments, output)
	return string(output)
}

func (d *deployment) runFailingCommand(arguments ...string) string {
	d.t.Helper()
	output, err := d.buildCommand(arguments...).CombinedOutput()
	require.EqualError(d.t, err, "exit status 1", "redcrest %v: %s", arguments, output)
	return string(output)
}

func (d *deployment) queryInteger(query string, arguments ...any) (value int) {
	d.t.Helper()
	require.NoError(d.t, d.db.Raw(query, arguments...).Scan(&value).Error)
	return value
}

// blockAwards suspends every award after its ledger row and balance are written, and before its commit.
func (d *deployment) blockAwards() (unblockAwards func()) {
	d.t.Helper()
	tx := d.db.WithContext(d.t.Context()).Begin()
	require.NoError(d.t, tx.Exec("LOCK TABLE leaderboard_totals IN EXCLUSIVE MODE").Error)
	return func() { tx.Rollback() }
}

// serverProcess is a running `redcrest serve`. It is killed when the test ends.
type serverProcess struct {
	*deployment
	name       string
	command    *exec.Cmd
	logPath    string
	url        string
	metricsURL string
}

type logRecord struct {
	Message        string `json:"msg"`
	Address        string
	MetricsAddress string
	RequestID      string
	Route          string
	Status         int
	ClientIP       string
}

func (d *deployment) startServer(name string) *serverProcess {
	d.t.Helper()
	server := d.spawnServer(name)
	server.waitUntilListening()
	return server
}

// spawnServer does not wait for the server. name is its application_name in PostgreSQL.
func (d *deployment) spawnServer(name string) *serverProcess {
	d.t.Helper()
	logFile, err := os.Create(filepath.Join(d.t.TempDir(), "server.log"))
	require.NoError(d.t, err)
	defer logFile.Close()
	command := d.withSettings(map[string]string{"PGAPPNAME": name}).buildCommand("serve")
	command.Stdout, command.Stderr = logFile, logFile
	require.NoError(d.t, command.Start())
	server := &serverProcess{deployment: d, name: name, command: command, logPath: logFile.Name()}
	d.t.Cleanup(func() {
		_ = command.Wait() // The end of the test's context has killed the process.
		for line := range strings.Lines(server.readLog()) {
			if d.t.Failed() && !strings.Contains(line, `"level":"INFO"`) {
				d.t.Logf("%s: %s", name, line)
			}
		}
	})
	return server
}

func (s *serverProcess) waitUntilListening() {
	s.t.Helper()
	record := s.waitForLogRecord(func(record logRecord) bool { return record.Message == "listening" })
	s.url, s.metricsURL = "http://"+record.Address, "http://"+record.MetricsAddress
}

func (s *serverProcess) readLog() string {
	data, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(data)
}

func (s *serverProcess) waitForLogRecord(matches func(logRecord) bool) (record logRecord) {
	s.t.Helper()
	servertest.WaitUntil(s.t, "the log has the expected record", func() bool {
		for line := range strings.Lines(s.readLog()) {
			require.False(s.t, strings.HasPrefix(line, "Error:"), "server %s exited", s.name)
			record = logRecord{}
			if json.Unmarshal([]byte(line), &record) == nil && matches(record) {
				return true
			}
		}
		return false
	})
	return record
}

func (s *serverProcess) waitUntilAwardIsBlocked() {
	s.t.Helper()
	servertest.WaitUntil(s.t, "an award is blocked on server "+s.name, func() bool {
		return s.queryInteger(`
			SELECT count(*) FROM pg_locks JOIN pg_stat_activity USING (pid)
			WHERE NOT granted AND relation = 'leaderboard_totals'::regclass
				AND datname = current_database() AND application_name = ?`, s.name) > 0
	})
}
