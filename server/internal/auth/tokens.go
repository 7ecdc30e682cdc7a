// Package auth issues and verifies tokens, password hashes and the codes that people type.
package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"bendline/server/api"
	"bendline/server/internal/problem"
)

// Token lifetimes.
const (
	AccessTokenLifetime  = 15 * time.Minute
	RefreshTokenLifetime = 30 * 24 * time.Hour
)

const (
	minSecretBytes  = 32
	accessAudience  = "bendline:access"
	refreshAudience = "bendline:refresh"
)

// Session identifies one sign-in and the generation of its tokens, which each refresh increments.
type Session struct {
	ID         uuid.UUID `json:"id"`
	Generation int64     `json:"generation"`
}

// Claims is a token's payload. It holds no shop or role: those are read from the database.
type Claims struct {
	jwt.RegisteredClaims
	Session Session `json:"session"`
}

// TokenSigner signs and verifies JWTs with HS256.
type TokenSigner struct {
	secret []byte
}

// NewTokenSigner returns a signer for a secret of at least 32 bytes.
func NewTokenSigner(secret string) (*TokenSigner, error) {
	if len(secret) < minSecretBytes {
		return nil, fmt.Errorf("secret must be at least %d bytes, got %d", minSecretBytes, len(secret))
	}
	return &TokenSigner{secret: []byte(secret)}, nil
}

// IssueTokens returns an access token and a refresh token for session.
func (s *TokenSigner) IssueTokens(session Session, now time.Time) (api.Tokens, error) {
	accessToken, err := s.signToken(session, accessAudience, now.Add(AccessTokenLifetime))
	if err != nil {
		return api.Tokens{}, err
	}
	refreshToken, err := s.signToken(session, refreshAudience, now.Add(RefreshTokenLifetime))
	return api.Tokens{AccessToken: accessToken, RefreshToken: refreshToken}, err
}

// VerifyAccessToken returns the claims of a valid access token, or fails with unauthenticated.
func (s *TokenSigner) VerifyAccessToken(token string, now time.Time) (Claims, error) {
	return s.verifyToken(token, accessAudience, now)
}

// VerifyRefreshToken returns the claims of a valid refresh token, or fails with unauthenticated.
func (s *TokenSigner) VerifyRefreshToken(token string, now time.Time) (Claims, error) {
	return s.verifyToken(token, refreshAudience, now)
}

func (s *TokenSigner) signToken(session Session, audience string, expiresAt time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, Claims{
		RegisteredClaims: jwt.RegisteredClaims{
			Audience:  jwt.ClaimStrings{audience},
			ExpiresAt: jwt.NewNumericDate(expiresAt),
		},
		Session: session,
	}).SignedString(s.secret)
}

func (s *TokenSigner) verifyToken(token, audience string, now time.Time) (Claims, error) {
	var claims Claims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(func() time.Time { return now }),
	)
	if err != nil {
		return Claims{}, problem.New(api.ProblemCodeUnauthenticated, "%v", err)
	}
	return claims, nil
}
