package httpapi

import (
	"context"

	"bendline/server/api"
	"bendline/server/internal/auth"
	"bendline/server/internal/problem"
	"bendline/server/internal/store"
)

func (s *Server) ChangePassword(
	ctx context.Context, request api.ChangePasswordRequestObject,
) (api.ChangePasswordResponseObject, error) {
	if err := auth.ValidatePassword("currentPassword", request.Body.CurrentPassword); err != nil {
		return nil, err
	}
	passwordHash, err := s.hashPassword("newPassword", request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	caller := getCaller(ctx)
	if !s.hasher.VerifySecret(caller.PasswordHash, request.Body.CurrentPassword) {
		return nil, problem.New(api.ProblemCodeIncorrectPassword, "currentPassword is incorrect").
			WithField("currentPassword")
	}
	return api.ChangePassword204Response{}, s.store.ChangePassword(ctx, caller, passwordHash)
}

func (s *Server) ResetPassword(
	ctx context.Context, request api.ResetPasswordRequestObject,
) (api.ResetPasswordResponseObject, error) {
	passwordHash, err := s.hashPassword("newPassword", request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	resetCode, err := s.store.FindResetCode(ctx, request.Body.Username, s.now())
	if err != nil {
		return nil, err
	}
	if !s.hasher.VerifySecret(resetCode.Hash, auth.NormalizeCode(request.Body.ResetCode)) {
		return nil, problem.New(api.ProblemCodeInvalidResetCode, "resetCode is incorrect, used or expired").
			WithField("resetCode")
	}
	if err := s.store.ResetPassword(ctx, resetCode, passwordHash); err != nil {
		return nil, err
	}
	tokens, err := s.startSession(ctx, store.Credential{UserID: resetCode.UserID, Hash: passwordHash})
	return api.ResetPassword200JSONResponse(tokens), err
}

func (s *Server) CreateResetCode(
	ctx context.Context, request api.CreateResetCodeRequestObject,
) (api.CreateResetCodeResponseObject, error) {
	code, err := auth.GenerateResetCode(s.hasher, s.now())
	if err != nil {
		return nil, err
	}
	if err := s.store.SaveMemberResetCode(ctx, getCaller(ctx).ShopID, request.ID, code); err != nil {
		return nil, err
	}
	return api.CreateResetCode201JSONResponse{
		ResetCode: code.Plaintext,
		ExpiresAt: api.FormatTimestamp(code.ExpiresAt),
	}, nil
}

func (s *Server) hashPassword(field, password string) (string, error) {
	if err := auth.ValidatePassword(field, password); err != nil {
		return "", err
	}
	return s.hasher.HashSecret(password)
}
