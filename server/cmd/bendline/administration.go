package main

import (
	"context"
	"fmt"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"bendline/server/api"
	"bendline/server/internal/auth"
	"bendline/server/internal/store"
)

// storeAction is the body of an administrator's command. It returns the text to print.
type storeAction func(ctx context.Context, database *store.Store, arguments []string) (string, error)

// runWithStore adapts action to cobra, opening the database at DATABASE_URL for it.
func runWithStore(action storeAction) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) error {
		config, err := env.ParseAs[databaseConfig]()
		if err != nil {
			return err
		}
		database, err := store.Open(command.Context(), config.URL)
		if err != nil {
			return err
		}
		defer database.Close()
		output, err := action(command.Context(), database, arguments)
		if err != nil {
			return err
		}
		_, err = fmt.Fprint(command.OutOrStdout(), output)
		return err
	}
}

func newResetCodeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "reset-code USERNAME",
		Short: "Issue a single-use password reset code, valid for an hour",
		Args:  cobra.ExactArgs(1),
		RunE:  runWithStore(issueResetCode),
	}
}

func newRotateEpochCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "rotate-epoch",
		Short: "Make every device reload its shop's records; run it after restoring a backup",
		Args:  cobra.NoArgs,
		RunE:  runWithStore(rotateEpochs),
	}
}

func issueResetCode(ctx context.Context, database *store.Store, arguments []string) (string, error) {
	code, err := auth.GenerateResetCode(hasher, time.Now())
	if err != nil {
		return "", err
	}
	if err := database.SaveUserResetCode(ctx, arguments[0], code); err != nil {
		return "", err
	}
	return fmt.Sprintf("Reset code: %s\nValid until: %s\n", code.Plaintext, api.FormatTimestamp(code.ExpiresAt)), nil
}

func rotateEpochs(ctx context.Context, database *store.Store, _ []string) (string, error) {
	shopCount, err := database.RotateEpochs(ctx)
	return fmt.Sprintf("Shops whose devices will reload: %d\n", shopCount), err
}
