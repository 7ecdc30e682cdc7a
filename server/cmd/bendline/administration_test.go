package main

import (
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
	"bendline/server/internal/testdb"
)

func TestResetCodePrintsACodeThatResetsThePassword(t *testing.T) {
	server := startServerProcess(t, testdb.CreateSchema(t))
	username := server.anonymous.Register().Username

	output := runCommand(t, server.schema, 0, "reset-code", strings.ToUpper(username))

	resetCode := regexp.MustCompile(`^Reset code: (\w{8})\nValid until: \S+\n$`).FindStringSubmatch(output)[1]
	input := api.PasswordResetInput{Username: username, ResetCode: resetCode, NewPassword: apitest.Password}
	server.anonymous.Post("/auth/password-reset", input).RequireSuccess()
}

func TestRotateEpochExpiresChangeCursors(t *testing.T) {
	server := startServerProcess(t, testdb.CreateSchema(t))
	admin := server.createShop().Admin
	cursor := admin.PullChanges("", 1).Cursor

	output := runCommand(t, server.schema, 0, "rotate-epoch")

	require.Equal(t, "Shops whose devices will reload: 1\n", output)
	admin.Get("/changes?cursor=" + cursor).RequireProblem(api.ProblemCodeCursorExpired)
}

func TestInvalidCommandFailsWithItsCause(t *testing.T) {
	schema := testdb.CreateSchema(t)

	for expectedMessage, arguments := range map[string][]string{
		`unknown command "start"`:     {"start"},
		`unknown command "accept"`:    {"requests", "accept", uuid.NewString()},
		"ID must be a UUID":           {"requests", "approve", "17"},
		"does not exist":              {"requests", "approve", uuid.NewString()},
		"--reason is required":        {"requests", "reject", uuid.NewString()},
		"no account has the username": {"reset-code", "unknown"},
	} {
		require.Contains(t, runCommand(t, schema, 1, arguments...), expectedMessage)
	}
}
