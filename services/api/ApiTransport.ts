export interface ApiTransport {
  baseUrl: string;
  fetch(request: Request): Promise<Response>;
}
