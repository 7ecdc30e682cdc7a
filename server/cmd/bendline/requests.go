package main

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"text/tabwriter"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"bendline/server/internal/store"
)

func newRequestsCommand() *cobra.Command {
	listCommand := &cobra.Command{
		Use:   "list",
		Short: "List the pending requests for new shops, oldest first",
		Args:  cobra.NoArgs,
		RunE:  runWithStore(listRequests),
	}
	approveCommand := &cobra.Command{
		Use:   "approve ID",
		Short: "Create the shop, with the applicant as its administrator",
		Args:  cobra.ExactArgs(1),
		RunE:  runWithStore(approveRequest),
	}
	var reason string
	rejectCommand := &cobra.Command{
		Use:   "reject ID --reason TEXT",
		Short: "Reject a request",
		Args:  cobra.ExactArgs(1),
		RunE: runWithStore(func(ctx context.Context, database *store.Store, arguments []string) (string, error) {
			return rejectRequest(ctx, database, arguments[0], strings.TrimSpace(reason))
		}),
	}
	rejectCommand.Flags().StringVar(&reason, "reason", "", "the explanation that the applicant sees (required)")

	command := &cobra.Command{
		Use:   "requests",
		Short: "Decide the requests for new shops",
		// Without these two, cobra answers a mistyped subcommand with exit code 0.
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	command.AddCommand(listCommand, approveCommand, rejectCommand)
	return command
}

func listRequests(ctx context.Context, database *store.Store, _ []string) (string, error) {
	requests, err := database.ListPendingAccessRequests(ctx, nil)
	if err != nil {
		return "", err
	}
	if len(requests) == 0 {
		return "No pending requests for new shops.\n", nil
	}
	var output strings.Builder
	table := tabwriter.NewWriter(&output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "ID\tREQUESTED\tUSERNAME\tNAME\tSHOP")
	for _, request := range requests {
		// Quoting keeps an applicant's newlines and escape sequences out of the terminal.
		fmt.Fprintf(table, "%s\t%s\t%q\t%q\t%q\n",
			request.ID, request.CreatedAt, request.Username, request.Name, request.ShopName)
	}
	err = table.Flush()
	return output.String(), err
}

func approveRequest(ctx context.Context, database *store.Store, arguments []string) (string, error) {
	requestID, err := parseRequestID(arguments[0])
	if err != nil {
		return "", err
	}
	shop, err := database.ApproveNewShopRequest(ctx, requestID)
	return fmt.Sprintf("Created shop %q.\nShop code: %s\n", shop.Name, shop.Code), err
}

func rejectRequest(ctx context.Context, database *store.Store, idArgument, reason string) (string, error) {
	requestID, err := parseRequestID(idArgument)
	if err != nil {
		return "", err
	}
	if reason == "" {
		return "", errors.New("--reason is required and must not be blank")
	}
	request, err := database.RejectAccessRequest(ctx, nil, requestID, reason)
	return fmt.Sprintf("Rejected the request of %q.\n", request.Username), err
}

func parseRequestID(argument string) (uuid.UUID, error) {
	requestID, err := uuid.Parse(argument)
	if err != nil {
		return uuid.Nil, fmt.Errorf(`ID must be a UUID from "bendline requests list", got %q`, argument)
	}
	return requestID, nil
}
