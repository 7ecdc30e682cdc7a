package api

import "time"

// FormatTimestamp formats instant as UTC with milliseconds, so that timestamps sort as text.
func FormatTimestamp(instant time.Time) Timestamp {
	return instant.UTC().Format("2006-01-02T15:04:05.000Z")
}
