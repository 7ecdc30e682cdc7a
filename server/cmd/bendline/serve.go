package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"sync"
	"time"

	"github.com/spf13/cobra"

	"bendline/server/internal/auth"
	"bendline/server/internal/events"
	"bendline/server/internal/httpapi"
	"bendline/server/internal/store"
)

const (
	readHeaderTimeout = 10 * time.Second
	transferTimeout   = time.Minute
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 32 << 10
	expiryInterval    = time.Hour
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply the migrations and serve the API until SIGINT or SIGTERM",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			config, err := parseServeConfig(os.Environ())
			if err != nil {
				return err
			}
			logger := slog.New(slog.NewTextHandler(command.ErrOrStderr(), &slog.HandlerOptions{Level: config.LogLevel}))
			return runServer(command.Context(), config, logger)
		},
	}
}

func runServer(ctx context.Context, config serveConfig, logger *slog.Logger) error {
	tokenSigner, err := auth.NewTokenSigner(config.JWTSecret)
	if err != nil {
		return fmt.Errorf("JWT_SECRET: %w", err)
	}
	database, err := store.Open(ctx, config.Database.URL)
	if err != nil {
		return err
	}
	defer database.Close()

	hub := events.NewHub()
	apiServer, err := httpapi.NewServer(httpapi.Options{
		Store:          database,
		Hub:            hub,
		TokenSigner:    tokenSigner,
		Hasher:         hasher,
		Logger:         logger,
		Now:            time.Now,
		AllowedOrigins: config.AllowedOrigins,
		TrustedProxies: config.TrustedProxies,
		AuthRateLimit:  config.AuthRateLimit,
	})
	if err != nil {
		return err
	}
	defer apiServer.CloseEventStreams()

	var workers sync.WaitGroup
	defer workers.Wait()
	ctx, stopWorkers := context.WithCancel(ctx)
	defer stopWorkers()
	workers.Go(func() { hub.RelayChanges(ctx, database, logger) })
	workers.Go(func() { runExpiryWorker(ctx, database, logger) })

	return serveHTTP(ctx, config.ListenAddress, apiServer, logger)
}

// serveHTTP serves until ctx ends, and then finishes the requests in progress.
func serveHTTP(ctx context.Context, address string, handler http.Handler, logger *slog.Logger) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()
	logger.Info("listening", "address", listener.Addr())

	select {
	case err := <-serveError:
		return err
	case <-ctx.Done():
	}
	logger.Info("shutting down")
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownContext)
}

func runExpiryWorker(ctx context.Context, database *store.Store, logger *slog.Logger) {
	for {
		if err := database.DeleteExpiredRows(ctx, time.Now()); err != nil && ctx.Err() == nil {
			logger.Error("deleting expired rows failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(expiryInterval):
		}
	}
}
