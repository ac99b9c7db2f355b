export interface TransferRequest {
  uploadId: string;
  /** Relative to the app's data directory. */
  path: string;
  url: string;
  headers: Record<string, string>;
  offsetBytes: number;
  totalBytes: number;
  signal: AbortSignal;
  /** Whether the system gets all remaining bytes, to send over any network. Requires hasDetachedTransfers. */
  isDetached: boolean;
  /** Called once the system continues the transfer without JavaScript. */
  onDetach: () => void;
  /** sentBytes counts from offsetBytes. */
  onProgress: (sentBytes: number) => void;
}

export interface TransferResponse {
  status: number;
  body: string;
}

/** Sends file content through the operating system, so that it never passes through JavaScript memory as a whole. */
export interface MediaStore {
  /** Whether a transfer can continue after the system has suspended or terminated the app. */
  hasDetachedTransfers: boolean;
  /**
   * Sends one PATCH request that starts at offsetBytes and may end before totalBytes. Resolves for every HTTP
   * status, and rejects when no response arrives.
   */
  sendRange: (request: TransferRequest) => Promise<TransferResponse>;
}
