// Command redcrest is the production entry point of the Redcrest server.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

var rootCommand = &cobra.Command{
	Use:               "redcrest",
	Short:             "The Redcrest API server. Settings come from environment variables.",
	SilenceUsage:      true,
	CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restoring the default handling lets a second signal end a slow shutdown.
	context.AfterFunc(ctx, stop)
	rootCommand.SetOut(os.Stdout)
	err := rootCommand.ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}
