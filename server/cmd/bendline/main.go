// Command bendline runs the Bendline server and its administrator's commands.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
	"golang.org/x/crypto/bcrypt"

	"bendline/server/internal/auth"
)

var hasher = auth.Hasher{Cost: bcrypt.DefaultCost}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	command := &cobra.Command{
		Use:               "bendline",
		Short:             "The Bendline server. Every command reads DATABASE_URL.",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	command.AddCommand(newServeCommand(), newRequestsCommand(), newResetCodeCommand(), newRotateEpochCommand())
	return command
}
