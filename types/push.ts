export interface PushMessage {
  title: string;
  body: string;
  /** The in-app path that the message opens, such as `/order/<id>`. */
  path: string;
}

export interface PushToken {
  userId: string;
  token: string;
  platform: string;
}

/** The push provider. The entry points hand in an implementation; the product holds none. */
export interface PushService {
  /** Stores this device's token as `pushTokens/{token}`. */
  register(userId: string): Promise<void>;
  /** Deletes this device's token and stops delivery to it. */
  unregister(): Promise<void>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  send(userId: string, message: PushMessage): Promise<void>;
}

export type PushReceiver = Omit<PushService, 'send'>;
export type PushSender = Pick<PushService, 'send'>;
