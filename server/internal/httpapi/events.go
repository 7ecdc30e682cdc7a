package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"bendline/server/api"
	"bendline/server/internal/problem"
	"bendline/server/internal/store"
)

const (
	closeUnauthenticated = 4401
	closeNotApproved     = 4403

	maxMessageBytes       = 4096
	authenticationTimeout = 10 * time.Second
	messageWriteTimeout   = 10 * time.Second
	pingInterval          = 25 * time.Second
	pongTimeout           = 60 * time.Second
)

func (s *Server) streamEvents(writer http.ResponseWriter, request *http.Request) {
	s.eventStreams.Add(1)
	defer s.eventStreams.Done()

	upgrader := websocket.Upgrader{
		// The first message authenticates, not a cookie, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(writer http.ResponseWriter, request *http.Request, _ int, reason error) {
			s.writeError(writer, request, problem.New(api.ProblemCodeMalformedRequest, "%v", reason))
		},
	}
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return
	}
	defer connection.Close()

	// Returning closes the connection and cancels the request's context, which ends sendEvents.
	streamError := make(chan error, 1)
	s.eventStreams.Go(func() { streamError <- s.sendEvents(request.Context(), connection) })
	closeCode := websocket.CloseGoingAway
	select {
	case <-s.shutdown:
	case err := <-streamError:
		closeCode = selectCloseCode(err)
	}
	// Writing fails only when the client has disconnected.
	_ = writeControlMessage(connection, websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""))
}

// sendEvents authenticates the connection and announces its shop's changes until an error occurs.
func (s *Server) sendEvents(ctx context.Context, connection *websocket.Conn) error {
	accessToken, err := readAccessToken(connection)
	if err != nil {
		return err
	}
	claims, err := s.tokenSigner.VerifyAccessToken(accessToken, s.now())
	if err != nil {
		return err
	}
	subscriber, err := s.authorizeToken(ctx, accessToken, accessMember)
	if err != nil {
		return err
	}
	changes, unsubscribe := s.hub.Subscribe(subscriber.ShopID)
	defer unsubscribe()

	readError := make(chan error, 1)
	s.eventStreams.Go(func() { readError <- readUntilDisconnected(connection) })
	tokenExpiry := time.After(claims.ExpiresAt.Sub(s.now()))
	pings := time.Tick(pingInterval)
	for err == nil {
		select {
		case <-changes:
			err = s.sendChangedMessage(ctx, connection, subscriber)
		case <-pings:
			err = writeControlMessage(connection, websocket.PingMessage, nil)
		case <-tokenExpiry:
			err = problem.New(api.ProblemCodeUnauthenticated, "access token has expired")
		case err = <-readError:
		}
	}
	return err
}

// sendChangedMessage checks the subscriber again, because the change may be the revocation of
// its session or the end of its membership.
func (s *Server) sendChangedMessage(ctx context.Context, connection *websocket.Conn, subscriber store.Caller) error {
	current, err := s.store.GetCaller(ctx, subscriber.SessionID)
	if err != nil {
		return err
	}
	if current.ShopID != subscriber.ShopID {
		return problem.New(api.ProblemCodeAccountNotApproved, "membership of shop %s has ended", subscriber.ShopID)
	}
	if err := connection.SetWriteDeadline(time.Now().Add(messageWriteTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(api.ChangedMessage{Type: api.ChangedMessageTypeChanged})
}

func readAccessToken(connection *websocket.Conn) (string, error) {
	connection.SetReadLimit(maxMessageBytes)
	if err := connection.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return "", err
	}
	var message api.AuthenticateMessage
	if err := connection.ReadJSON(&message); err != nil {
		return "", problem.New(api.ProblemCodeUnauthenticated, "read authentication message: %v", err)
	}
	return message.AccessToken, nil
}

// readUntilDisconnected discards messages. Reading is what processes pongs and close frames.
func readUntilDisconnected(connection *websocket.Conn) error {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.ReadMessage()
	}
	return err
}

func writeControlMessage(connection *websocket.Conn, messageType int, payload []byte) error {
	return connection.WriteControl(messageType, payload, time.Now().Add(messageWriteTimeout))
}

func selectCloseCode(err error) int {
	switch classifyError(err).Code {
	case api.ProblemCodeUnauthenticated:
		return closeUnauthenticated
	case api.ProblemCodeAccountNotApproved:
		return closeNotApproved
	default:
		return websocket.CloseInternalServerErr
	}
}
