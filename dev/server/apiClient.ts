import type {
  Collection,
  Credentials,
  RecordInput,
  RecordOf,
  Tokens,
} from "@bendline/app/src/services/api/records";

/** One account's direct access to the API, for seeding and for assertions. */
export type ApiClient = {
  sendRequest<Result>(method: string, path: string, body?: unknown): Promise<Result>;
  /** Returns the first page, of up to 1,000 records. */
  listRecords<Name extends Collection>(collection: Name): Promise<RecordOf<Name>[]>;
  /** Creates `record`, or updates it when it has a `version`. */
  saveRecord<Name extends Collection>(
    collection: Name,
    record: RecordInput<Name>,
  ): Promise<RecordOf<Name>>;
};

function getCollectionPath(collection: Collection): string {
  return collection === "testBends" ? "/test-bends" : `/${collection}`;
}

function createApiClient(serverUrl: string, accessToken?: string): ApiClient {
  async function sendRequest<Result>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Result> {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        "Content-Type": "application/json",
        ...(accessToken !== undefined && { Authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text || "null") as Result;
  }

  return {
    sendRequest,
    async listRecords<Name extends Collection>(collection: Name) {
      const path = `${getCollectionPath(collection)}?limit=1000`;
      return (await sendRequest<{ items: RecordOf<Name>[] }>("GET", path)).items;
    },
    saveRecord(collection, record) {
      const path = getCollectionPath(collection);
      return record.version
        ? sendRequest("PUT", `${path}/${record.id}`, record)
        : sendRequest("POST", path, record);
    },
  };
}

export async function registerAccount(
  serverUrl: string,
  { username, password }: Credentials,
): Promise<ApiClient> {
  const body = { username, password };
  const tokens = await createApiClient(serverUrl).sendRequest<Tokens>(
    "POST",
    "/auth/register",
    body,
  );
  return createApiClient(serverUrl, tokens.accessToken);
}
