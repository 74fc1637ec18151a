import type { SignedIn } from '@guaya/domain';

export interface Reply<Body> {
  status: number;
  body: Body;
}

/** Someone calling the API over HTTP, for demo data, tests and benchmarks. */
export class Actor {
  constructor(
    readonly url: string,
    /** Absent for a stranger. */
    readonly signedIn?: SignedIn,
  ) {}

  /** Resolves with whatever the server answers. */
  async try<Body>(
    method: string,
    path: string,
    body?: object,
    headers: Record<string, string> = {},
  ): Promise<Reply<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.signedIn && {
          authorization: `Bearer ${this.signedIn.accessToken}`,
        }),
        ...headers,
      },
    });
    const text = await response.text();
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: answersJson && text ? JSON.parse(text) : text,
    };
  }

  get<Body>(path: string): Promise<Body> {
    return this.succeed('GET', path);
  }

  post<Body>(path: string, body?: object): Promise<Body> {
    return this.succeed('POST', path, body);
  }

  put<Body>(path: string, body: object): Promise<Body> {
    return this.succeed('PUT', path, body);
  }

  delete<Body>(path: string, body?: object): Promise<Body> {
    return this.succeed('DELETE', path, body);
  }

  /** The same person, through another server process. */
  at(url: string): Actor {
    return new Actor(url, this.signedIn);
  }

  private async succeed<Body>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Body> {
    const reply = await this.try<Body>(method, path, body);
    if (reply.status >= 400) {
      throw new Error(
        `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`,
      );
    }
    return reply.body;
  }
}
