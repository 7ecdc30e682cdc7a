package apitest

import (
	"crypto/rand"

	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/store"
)

// Password is the password of every account that Register creates.
var Password = rand.Text()

// Register creates an account with a random username and returns its client.
func (c Client) Register() Client {
	c.t.Helper()
	c.Username = "user-" + rand.Text()
	response := c.Post("/auth/register", api.Credentials{Username: c.Username, Password: Password})
	return c.WithTokens(DecodeBody[api.Tokens](response))
}

// SignIn sends the credentials.
func (c Client) SignIn(username, password string) Response {
	return c.Post("/auth/session", api.Credentials{Username: username, Password: password})
}

// CreateSession returns a client with a new session of c's account.
func (c Client) CreateSession() Client {
	c.t.Helper()
	return c.WithTokens(DecodeBody[api.Tokens](c.SignIn(c.Username, Password)))
}

// RefreshSession sends c's refresh token.
func (c Client) RefreshSession() Response {
	return c.Post("/auth/refresh", api.RefreshInput{RefreshToken: c.Tokens.RefreshToken})
}

// FetchAccount returns c's account.
func (c Client) FetchAccount() api.Me {
	c.t.Helper()
	return DecodeBody[api.Me](c.Get("/me"))
}

// FetchMemberPath returns the path of c's account under /members.
func (c Client) FetchMemberPath() string {
	c.t.Helper()
	return "/members/" + c.FetchAccount().ID.String()
}

// FetchRequestPath returns the path of c's latest access request.
func (c Client) FetchRequestPath() string {
	c.t.Helper()
	return "/access-requests/" + c.FetchAccount().AccessRequest.ID.String()
}

// RequestAccess sends an access request that must succeed.
func (c Client) RequestAccess(input api.AccessRequestInput) api.AccessRequest {
	c.t.Helper()
	return DecodeBody[api.AccessRequest](c.Post("/access-requests", input))
}

// Shop is an approved shop with the client of its first administrator.
type Shop struct {
	api.Shop
	Admin Client
}

// CreateShop registers an account and approves its request for a new shop in database.
func (c Client) CreateShop(database *store.Store, name string) Shop {
	c.t.Helper()
	admin := c.Register()
	request := admin.RequestAccess(api.AccessRequestInput{Name: "Administrator", ShopName: name, IsNewShop: new(true)})
	shop, err := database.ApproveNewShopRequest(c.t.Context(), request.ID)
	require.NoError(c.t, err)
	return Shop{Shop: shop, Admin: admin}
}

// AddApplicant returns the client of a new account with a pending request to the shop.
func (s Shop) AddApplicant() Client {
	s.Admin.t.Helper()
	applicant := s.Admin.Register()
	applicant.RequestAccess(api.AccessRequestInput{Name: "Applicant", ShopName: s.Name, ShopCode: &s.Code})
	return applicant
}

// AddMember returns the client of a new member with role.
func (s Shop) AddMember(role api.Role) Client {
	s.Admin.t.Helper()
	member := s.AddApplicant()
	s.Admin.Post(member.FetchRequestPath()+"/approve", api.ApprovalInput{Role: &role}).RequireSuccess()
	return member
}
