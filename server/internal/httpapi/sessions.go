package httpapi

import (
	"context"

	"bendline/server/api"
	"bendline/server/internal/auth"
	"bendline/server/internal/problem"
	"bendline/server/internal/store"
)

func (s *Server) Register(ctx context.Context, request api.RegisterRequestObject) (api.RegisterResponseObject, error) {
	username, err := trimRequiredText("username", request.Body.Username)
	if err != nil {
		return nil, err
	}
	passwordHash, err := s.hashPassword("password", request.Body.Password)
	if err != nil {
		return nil, err
	}
	credential, err := s.store.CreateUser(ctx, username, passwordHash)
	if err != nil {
		return nil, err
	}
	tokens, err := s.startSession(ctx, credential)
	return api.Register201JSONResponse(tokens), err
}

func (s *Server) CreateSession(
	ctx context.Context, request api.CreateSessionRequestObject,
) (api.CreateSessionResponseObject, error) {
	if err := auth.ValidatePassword("password", request.Body.Password); err != nil {
		return nil, err
	}
	password, err := s.store.FindPassword(ctx, request.Body.Username)
	if err != nil {
		return nil, err
	}
	if !s.hasher.VerifySecret(password.Hash, request.Body.Password) {
		return nil, problem.New(api.ProblemCodeInvalidCredentials, "username or password is incorrect")
	}
	tokens, err := s.startSession(ctx, password)
	return api.CreateSession200JSONResponse(tokens), err
}

func (s *Server) RefreshSession(
	ctx context.Context, request api.RefreshSessionRequestObject,
) (api.RefreshSessionResponseObject, error) {
	claims, err := s.tokenSigner.VerifyRefreshToken(request.Body.RefreshToken, s.now())
	if err != nil {
		return nil, err
	}
	session, err := s.store.RotateSession(ctx, claims.Session, s.now())
	if err != nil {
		return nil, err
	}
	tokens, err := s.tokenSigner.IssueTokens(session, s.now())
	return api.RefreshSession200JSONResponse(tokens), err
}

func (s *Server) DeleteSession(
	ctx context.Context, _ api.DeleteSessionRequestObject,
) (api.DeleteSessionResponseObject, error) {
	return api.DeleteSession204Response{}, s.store.RevokeSession(ctx, getCaller(ctx).SessionID)
}

func (s *Server) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	account, err := s.store.GetAccount(ctx, getCaller(ctx).UserID)
	return api.GetMe200JSONResponse(account), err
}

func (s *Server) startSession(ctx context.Context, password store.Credential) (api.Tokens, error) {
	session, err := s.store.CreateSession(ctx, password, s.now())
	if err != nil {
		return api.Tokens{}, err
	}
	return s.tokenSigner.IssueTokens(session, s.now())
}
