// Command entente is the Entente server and its administration commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	_ "time/tzdata" // Workspaces need time zones on hosts without a zone database too.
)

const usage = `Usage: entente COMMAND [OPTIONS]

Commands:
  serve             Apply migrations, then run the API, the job workers and the recurring tasks
  migrate           Apply migrations
  create-tenant     Apply migrations, then create a workspace and its first administrator
  reset-sync-epoch  After a restore from backup, stop unfinished mail and make every phone pull again

Settings come from the environment; see docs/reference/running-the-server.md.
`

var commands = map[string]func(ctx context.Context, arguments []string) error{
	"serve":            runServe,
	"migrate":          runMigrate,
	"create-tenant":    runCreateTenant,
	"reset-sync-epoch": runResetSyncEpoch,
}

func main() {
	if len(os.Args) < 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)

	err := commands[os.Args[1]](ctx, os.Args[2:])
	if err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintf(os.Stderr, "entente %s: %v\n", os.Args[1], err)
		os.Exit(1)
	}
}

func rejectArguments(arguments []string) error {
	if len(arguments) > 0 {
		return fmt.Errorf("unexpected argument %q", arguments[0])
	}
	return nil
}
