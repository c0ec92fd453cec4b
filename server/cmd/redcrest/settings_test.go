package main

import (
	"os"
	"regexp"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// settingRowPattern captures the name and the default in a row of the settings table.
var settingRowPattern = regexp.MustCompile("(?m)^\\| `([A-Z][A-Z0-9_]+)` +\\| (.*?) +\\|")

func TestManualListsEverySettingWithItsDefault(t *testing.T) {
	t.Parallel()
	manual, err := os.ReadFile("../../../docs/operations.md")
	require.NoError(t, err)
	fields, err := env.GetFieldParams(&serveSettings{})
	require.NoError(t, err)

	expectedDefaults, documentedDefaults := map[string]string{}, map[string]string{}
	for _, field := range fields {
		switch {
		case field.HasDefaultValue:
			expectedDefaults[field.Key] = "`" + field.DefaultValue + "`"
		case field.NotEmpty || field.Required:
			expectedDefaults[field.Key] = "required"
		default:
			expectedDefaults[field.Key] = "unset"
		}
	}
	for _, row := range settingRowPattern.FindAllStringSubmatch(string(manual), -1) {
		documentedDefaults[row[1]] = row[2]
	}

	assert.Equal(t, expectedDefaults, documentedDefaults)
}

func TestEveryMissingSettingIsNamed(t *testing.T) {
	t.Parallel()
	unconfigured := &deployment{t: t}

	output := unconfigured.runFailingCommand("serve")

	for _, name := range []string{"DATABASE_URL", "SERVER_SECRET", "SMTP_HOST", "SMTP_FROM"} {
		assert.Contains(t, output, name)
	}
}

func TestInvalidSettingIsNamedWithoutItsSecret(t *testing.T) {
	t.Parallel()
	installation := newEmptyDeployment(t)

	for name, value := range map[string]string{
		"SERVER_SECRET":      "hunter2",
		"REDIS_URL":          "redis://:hunter2@127.0.0.1:port",
		"DATABASE_POOL_SIZE": "1",
		"TRUSTED_PROXIES":    "proxy",
		"METRICS_ADDRESS":    "9464",
		"SMTP_SECURITY":      "ssl",
	} {
		output := installation.withSettings(map[string]string{name: value}).runFailingCommand("serve")

		assert.Contains(t, output, name)
		assert.NotContains(t, output, "hunter2")
	}
}
