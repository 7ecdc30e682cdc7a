import { normalizeServerUrl } from "../../src/services/api/serverUrl";

test.each([
  ["https://bend.example.com", "https://bend.example.com"],
  [" Bend.Example.com/ \n", "https://bend.example.com"],
  ["HTTPS://bend.example.com:443", "https://bend.example.com"],
  ["https//bend.example.com", "https://bend.example.com"],
  ["http:/bend.example.com", "http://bend.example.com"],
  ["example.com/bendline/health?probe=1#top", "https://example.com/bendline"],
  ["192.168.1.20:8080", "http://192.168.1.20:8080"],
  ["office-pc:8080", "http://office-pc:8080"],
  ["bendline.local", "http://bendline.local"],
  ["203.0.113.5", "https://203.0.113.5"],
  ["10.example.com", "https://10.example.com"],
])("normalizes %j", (address, expectedUrl) => {
  expect(normalizeServerUrl(address)).toBe(expectedUrl);
});

test.each([
  "",
  "  ",
  "two words",
  "https://",
  "ftp://example.com",
  "user@example.com",
  "example.com:port",
])("rejects %j with invalid_server_url", (address) => {
  expect(() => normalizeServerUrl(address)).toThrow(
    expect.objectContaining({ code: "invalid_server_url" }),
  );
});
