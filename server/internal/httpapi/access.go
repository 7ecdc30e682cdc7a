package httpapi

import (
	"context"
	"net/http"

	jwtrequest "github.com/golang-jwt/jwt/v5/request"

	"bendline/server/api"
	"bendline/server/internal/problem"
	"bendline/server/internal/store"
)

// accessLevel orders the contract's x-access values. Each level includes the lower ones.
type accessLevel int

const (
	accessPublic accessLevel = iota
	accessSignedIn
	accessMember
	accessSetup
	accessAdmin
)

var accessLevelsByName = map[string]accessLevel{
	"public":   accessPublic,
	"signedIn": accessSignedIn,
	"member":   accessMember,
	"setup":    accessSetup,
	"admin":    accessAdmin,
}

var accessLevelsByRole = map[api.Role]accessLevel{
	api.RoleOperator: accessMember,
	api.RoleSetup:    accessSetup,
	api.RoleAdmin:    accessAdmin,
}

type callerContextKey struct{}

// getCaller returns the caller of an operation that is not public.
func getCaller(ctx context.Context) store.Caller {
	return ctx.Value(callerContextKey{}).(store.Caller)
}

// authorizeRequest enforces the operation's x-access and puts the caller in the context.
func (s *Server) authorizeRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		requiredLevel := s.operations.findOperation(request).accessLevel
		if requiredLevel == accessPublic {
			next.ServeHTTP(writer, request)
			return
		}
		accessToken, err := jwtrequest.BearerExtractor{}.ExtractToken(request)
		if err != nil {
			s.writeError(writer, request, problem.New(api.ProblemCodeUnauthenticated,
				"Authorization header must hold a bearer token"))
			return
		}
		caller, err := s.authorizeToken(request.Context(), accessToken, requiredLevel)
		if err != nil {
			s.writeError(writer, request, err)
			return
		}
		next.ServeHTTP(writer, request.WithContext(context.WithValue(request.Context(), callerContextKey{}, caller)))
	})
}

// authorizeToken returns the token's account, as the database has it now, if it has requiredLevel.
func (s *Server) authorizeToken(
	ctx context.Context, accessToken string, requiredLevel accessLevel,
) (store.Caller, error) {
	claims, err := s.tokenSigner.VerifyAccessToken(accessToken, s.now())
	if err != nil {
		return store.Caller{}, err
	}
	caller, err := s.store.GetCaller(ctx, claims.Session.ID)
	if err != nil || requiredLevel == accessSignedIn {
		return caller, err
	}
	if caller.Status != api.AccountStatusApproved {
		return store.Caller{}, problem.New(api.ProblemCodeAccountNotApproved,
			"account status must be approved, got %s", caller.Status)
	}
	if accessLevelsByRole[caller.Role] < requiredLevel {
		return store.Caller{}, problem.New(api.ProblemCodeRoleRequired, "role %s may not call this operation", caller.Role)
	}
	return caller, nil
}
