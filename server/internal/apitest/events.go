package apitest

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"bendline/server/api"
)

const messageTimeout = 30 * time.Second

// EventStream is an open connection to /events.
type EventStream struct {
	Connection *websocket.Conn
	t          testing.TB
}

// ConnectEventStream opens /events without sending a message.
func (c Client) ConnectEventStream() EventStream {
	c.t.Helper()
	eventsURL := strings.Replace(c.baseURL, "http", "ws", 1) + "/events"
	connection, response, err := new(websocket.Dialer).DialContext(c.t.Context(), eventsURL, c.header)
	require.NoError(c.t, err)
	defer response.Body.Close()
	c.t.Cleanup(func() { _ = connection.Close() })
	return EventStream{Connection: connection, t: c.t}
}

// OpenEventStream opens /events and sends c's access token.
func (c Client) OpenEventStream() EventStream {
	c.t.Helper()
	stream := c.ConnectEventStream()
	require.NoError(c.t, stream.Connection.WriteJSON(api.AuthenticateMessage{AccessToken: c.Tokens.AccessToken}))
	return stream
}

// SubscribeToEvents opens /events and consumes the message that confirms the subscription.
func (c Client) SubscribeToEvents() EventStream {
	c.t.Helper()
	stream := c.OpenEventStream()
	stream.RequireChanged()
	return stream
}

// ReadMessage waits for the next message and checks it against the contract.
func (s EventStream) ReadMessage() error {
	if err := s.Connection.SetReadDeadline(time.Now().Add(messageTimeout)); err != nil {
		return err
	}
	var message any
	if err := s.Connection.ReadJSON(&message); err != nil {
		return err
	}
	return getSchema("ChangedMessage").VisitJSON(message)
}

// RequireChanged stops the test unless a ChangedMessage arrives.
func (s EventStream) RequireChanged() {
	s.t.Helper()
	require.NoError(s.t, s.ReadMessage())
}

// RequireClosed skips the pending messages and stops the test unless expectedCode follows them.
func (s EventStream) RequireClosed(expectedCode int) {
	s.t.Helper()
	err := s.ReadMessage()
	for err == nil {
		err = s.ReadMessage()
	}
	closeError, isClosed := errors.AsType[*websocket.CloseError](err)
	require.True(s.t, isClosed, "expected a close frame: %v", err)
	require.Equal(s.t, expectedCode, closeError.Code)
}
