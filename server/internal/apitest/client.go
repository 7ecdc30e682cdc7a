// Package apitest is the tests' client of the API. It checks every response against the contract.
package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"bendline/server/api"
)

// The default of two idle connections per host would make concurrent clients reconnect constantly.
var httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 1000}}

// RawBody is a request body that is sent as it is.
type RawBody string

// Client sends requests as one device. Without tokens it is anonymous.
type Client struct {
	Username string
	Tokens   api.Tokens
	t        testing.TB
	baseURL  string
	header   http.Header
}

// NewClient returns an anonymous client of the server at baseURL.
func NewClient(t testing.TB, baseURL string) Client {
	return Client{t: t, baseURL: baseURL, header: http.Header{"Content-Type": {"application/json"}}}
}

// WithHeader returns a copy of c that sends a header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// WithTokens returns a copy of c that uses tokens.
func (c Client) WithTokens(tokens api.Tokens) Client {
	c.Tokens = tokens
	return c
}

// WithBaseURL returns a copy of c that calls another server instance.
func (c Client) WithBaseURL(baseURL string) Client {
	c.baseURL = baseURL
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a request and marks the test as failed unless the response matches the contract.
// It may be called from any goroutine.
func (c Client) Send(method, path string, body any) Response {
	response, err := c.SendUnvalidated(method, path, body)
	if err == nil {
		err = response.Validate()
	}
	assert.NoError(c.t, err, "%s %s", method, path)
	return response
}

// SendUnvalidated sends a request, for callers that expect network errors or measure time.
func (c Client) SendUnvalidated(method, path string, body any) (Response, error) {
	encodedBody, err := encodeBody(body)
	if err != nil {
		return Response{}, err
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, bytes.NewReader(encodedBody))
	if err != nil {
		return Response{}, err
	}
	request.Header = c.header.Clone()
	if c.Tokens.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.Tokens.AccessToken)
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return Response{t: c.t}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return Response{
		Status: response.StatusCode, Header: response.Header, Body: responseBody, t: c.t, request: request,
	}, err
}

// SendInBackground runs send in a goroutine and returns the channel of its response.
func SendInBackground(send func() Response) <-chan Response {
	response := make(chan Response, 1)
	go func() { response <- send() }()
	return response
}

// SendConcurrently starts all senders at once and returns their responses in the same order.
func SendConcurrently(senders ...func() Response) []Response {
	responses := make([]Response, len(senders))
	start := make(chan struct{})
	var group sync.WaitGroup
	for index, send := range senders {
		group.Go(func() {
			<-start
			responses[index] = send()
		})
	}
	close(start)
	group.Wait()
	return responses
}

func encodeBody(body any) ([]byte, error) {
	switch body := body.(type) {
	case nil:
		return nil, nil
	case RawBody:
		return []byte(body), nil
	default:
		return json.Marshal(body)
	}
}
