package auth

import (
	"golang.org/x/crypto/bcrypt"

	"bendline/server/internal/problem"
)

const (
	minPasswordBytes = 8
	// bcrypt ignores the bytes after the 72nd when it compares.
	maxPasswordBytes = 72
)

// ValidatePassword fails with validation_failed on field unless password has 8 to 72 bytes.
func ValidatePassword(field, password string) error {
	if len(password) < minPasswordBytes || len(password) > maxPasswordBytes {
		return problem.NewValidation(field, "%s must be %d to %d bytes of UTF-8",
			field, minPasswordBytes, maxPasswordBytes)
	}
	return nil
}

// Hasher hashes passwords and reset codes with bcrypt.
type Hasher struct {
	Cost int
}

// HashSecret returns the salted hash of secret.
func (h Hasher) HashSecret(secret string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(secret), h.Cost)
	return string(hash), err
}

// VerifySecret reports whether hash is a hash of secret. An empty hash matches nothing and takes
// as long as a real one, so that the response time does not reveal whether a hash is stored.
func (h Hasher) VerifySecret(hash, secret string) bool {
	if hash == "" {
		_, _ = h.HashSecret(secret)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(secret)) == nil
}
