package httpapi_test

import (
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"bendline/server/api"
	"bendline/server/internal/apitest"
	"bendline/server/internal/auth"
	"bendline/server/internal/testdb"
)

// subscribeOnSecondInstance connects client to another instance on the server's database. That
// instance listens only from now on, so the stream holds no message about an earlier change.
func subscribeOnSecondInstance(t *testing.T, server *testServer, client apitest.Client) apitest.EventStream {
	secondInstance := startInstance(t, server.schema)
	server.schema.WaitForConnections(testdb.Listening, 2)
	return client.WithBaseURL(secondInstance.baseURL).SubscribeToEvents()
}

func TestRecordWritesReachAnotherInstancesStream(t *testing.T) {
	server := startServer(t)
	admin := server.createShop().Admin
	stream := subscribeOnSecondInstance(t, server, admin)

	material := admin.Post("/materials", apitest.BuildMaterial()).Record()
	stream.RequireChanged()
	material = admin.UpdateRecord("/materials", material).Record()
	stream.RequireChanged()
	admin.DeleteRecord("/materials", material).RequireSuccess()
	stream.RequireChanged()
}

func TestRequestAndMemberChangesAreAnnounced(t *testing.T) {
	server := startServer(t)
	shop := server.createShop()
	stream := subscribeOnSecondInstance(t, server, shop.Admin)

	applicant := shop.AddApplicant()
	stream.RequireChanged()
	shop.Admin.Post(applicant.FetchRequestPath()+"/approve", nil).RequireSuccess()
	stream.RequireChanged()
	shop.Admin.Put(applicant.FetchMemberPath(), api.MemberInput{Role: api.RoleSetup}).RequireSuccess()
	stream.RequireChanged()
}

func TestRequestThatMovesToAnotherShopIsAnnouncedToTheFirst(t *testing.T) {
	server := startServer(t)
	shop := server.createShop()
	applicant := shop.AddApplicant()
	stream := subscribeOnSecondInstance(t, server, shop.Admin)

	applicant.RequestAccess(api.AccessRequestInput{Name: "Applicant", ShopName: "Other Shop"})

	stream.RequireChanged()
}

func TestEventsContinueAfterTheListenConnectionDrops(t *testing.T) {
	server := startServer(t)
	admin := server.createShop().Admin
	stream := subscribeOnSecondInstance(t, server, admin)

	server.schema.TerminateConnections(testdb.Listening)

	// The first write happens before the instance listens again, and the second one after.
	admin.Post("/materials", apitest.BuildMaterial()).RequireSuccess()
	stream.RequireChanged()
	admin.Post("/materials", apitest.BuildMaterial()).RequireSuccess()
	stream.RequireChanged()
}

func TestAnotherShopsWriteIsNotAnnounced(t *testing.T) {
	server := startServer(t)
	admin, otherAdmin := server.createShop().Admin, server.createShop().Admin
	stream := subscribeOnSecondInstance(t, server, admin)

	otherAdmin.CreateFixtures()
	admin.Delete("/auth/session").RequireSuccess()

	require.True(t, websocket.IsCloseError(stream.ReadMessage(), 4401), "expected the close frame before any message")
}

func TestStreamClosesWhenItsTokenExpires(t *testing.T) {
	server := startServer(t)
	admin := server.createShop().Admin
	server.advanceClock(auth.AccessTokenLifetime - 2*time.Second)

	admin.OpenEventStream().RequireClosed(4401)
}

func TestStreamClosesWhenAPasswordChangeRevokesItsSession(t *testing.T) {
	admin := startShop(t).Admin
	stream := admin.CreateSession().SubscribeToEvents()

	changePassword(admin, apitest.Password).RequireSuccess()

	stream.RequireClosed(4401)
}

func TestStreamClosesWhenItsMemberIsRemoved(t *testing.T) {
	shop := startShop(t)
	member := shop.AddMember(api.RoleOperator)
	stream := member.SubscribeToEvents()

	shop.Admin.Delete(member.FetchMemberPath()).RequireSuccess()

	stream.RequireClosed(4403)
}

func TestStreamClosesWhenTheFirstMessageIsNotJSON(t *testing.T) {
	stream := startServer(t).anonymous.ConnectEventStream()

	require.NoError(t, stream.Connection.WriteMessage(websocket.TextMessage, []byte("token")))

	stream.RequireClosed(4401)
}

func TestStreamAcceptsAnOriginHeader(t *testing.T) {
	startShop(t).Admin.WithHeader("Origin", "https://bendline.example").OpenEventStream().RequireChanged()
}
