export interface NetworkStatus {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
