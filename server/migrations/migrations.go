// Package migrations embeds the SQL migrations that goose applies.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
