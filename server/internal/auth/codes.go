package auth

import (
	"crypto/rand"
	"strings"
	"time"
	"unicode"
)

// ResetCodeLifetime is how long a password reset code is valid.
const ResetCodeLifetime = time.Hour

const (
	// The alphabet omits 0, O, 1 and I, which are easily misread. Its length divides 256, so a
	// random byte selects every character with the same probability.
	codeAlphabet    = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
	shopCodeLength  = 6
	resetCodeLength = 8
)

// ResetCode is a new password reset code. Only Hash and ExpiresAt are stored.
type ResetCode struct {
	Plaintext string
	Hash      string
	ExpiresAt time.Time
}

// GenerateResetCode returns a random reset code that is valid from now.
func GenerateResetCode(hasher Hasher, now time.Time) (ResetCode, error) {
	plaintext := generateCode(resetCodeLength)
	hash, err := hasher.HashSecret(plaintext)
	return ResetCode{Plaintext: plaintext, Hash: hash, ExpiresAt: now.Add(ResetCodeLifetime)}, err
}

// GenerateShopCode returns a random shop code.
func GenerateShopCode() string {
	return generateCode(shopCodeLength)
}

// NormalizeCode converts a typed code to upper case and removes its spaces and dashes.
func NormalizeCode(code string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash) {
			return -1
		}
		return unicode.ToUpper(character)
	}, code)
}

func generateCode(length int) string {
	code := make([]byte, length)
	rand.Read(code)
	for index, randomByte := range code {
		code[index] = codeAlphabet[int(randomByte)%len(codeAlphabet)]
	}
	return string(code)
}
