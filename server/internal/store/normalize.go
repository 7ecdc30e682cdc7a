package store

import (
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// NormalizeUsername maps usernames that differ only in letter case, outer spaces or Unicode
// composition to one value. The result is stored: changing it needs a migration.
func NormalizeUsername(username string) string {
	return foldCase(strings.TrimSpace(username))
}

// normalizeShopName is like NormalizeUsername, and ignores inner spaces too.
func normalizeShopName(shopName string) string {
	return foldCase(strings.Join(strings.Fields(shopName), ""))
}

func foldCase(text string) string {
	return norm.NFC.String(cases.Fold().String(text))
}
