import type { PushPlatform } from '@prelude/domain/notifications/deviceSchemas';
import { ANNOUNCEMENT_CHANNEL_ID } from '@prelude/domain/notifications/pushTargeting';
import { z } from 'zod';
import type { PushMessage, PushResult, PushSender, PushTarget } from '../src/ports/pushSender';

const RELAY_TIMEOUT_MS = 30_000;

// APNs reasons, then FCM's error codes and messages.
const INVALID_TOKEN_ERROR =
  /BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|not-registered|entity was not found|not a valid FCM registration token/i;
// The relay's queue was full, or APNs declined the notification for now.
const UNSENT_TOKEN_ERROR =
  /max(imum)? (capacity|size limit) reached|TooManyRequests|ServiceUnavailable|Shutdown/i;
// These fail before any byte of the request is written.
const CONNECT_ERROR_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT'];
// So does the TLS handshake. Other ERR_SSL_ codes, such as a bad record MAC, can follow the write.
const TLS_CERTIFICATE_ERROR_CODE = /CERT|UNABLE_TO_VERIFY_LEAF_SIGNATURE|INVALID_CA|INVALID_PURPOSE/;
const TLS_NEGOTIATION_ERROR_CODE =
  /^ERR_SSL_.*(HANDSHAKE_FAILURE|PROTOCOL|UNRECOGNIZED_NAME|WRONG_VERSION_NUMBER|PACKET_LENGTH_TOO_LONG)/;
// Its code, ECONNRESET, is also that of a reset after the write.
const TLS_DISCONNECT_MESSAGE = 'before secure TLS connection was established';

const connectErrorSchema = z.object({
  cause: z.union([
    z.object({ code: z.enum(CONNECT_ERROR_CODES) }),
    z.object({ syscall: z.literal('connect') }),
    z.object({ code: z.string().regex(TLS_CERTIFICATE_ERROR_CODE) }),
    z.object({ code: z.string().regex(TLS_NEGOTIATION_ERROR_CODE) }),
    z.object({ message: z.string().includes(TLS_DISCONNECT_MESSAGE) }),
  ]),
});
const relayReplySchema = z.object({
  logs: z.array(z.object({ token: z.string(), error: z.string() })).nullish(),
});

/** The two gorush entries that expo-notifications displays, and whose data reaches its tap handler. */
function buildNotifications({ title, body, data }: PushMessage, targets: PushTarget[], iosBundleId: string) {
  const listTokens = (platform: PushPlatform) =>
    targets.filter((target) => target.platform === platform).map((target) => target.pushToken);
  const iosEntry = {
    platform: 1,
    tokens: listTokens('ios'),
    topic: iosBundleId,
    title,
    message: body,
    sound: 'default',
    collapse_id: data.announcementId,
    data: { body: data },
  };
  const androidEntry = {
    platform: 2,
    tokens: listTokens('android'),
    priority: 'high',
    data: {
      title,
      message: body,
      body: JSON.stringify(data),
      channelId: ANNOUNCEMENT_CHANNEL_ID,
      tag: data.announcementId,
    },
  };
  return [iosEntry, androidEntry].filter((entry) => entry.tokens.length > 0);
}

function parseRelayReply(reply: unknown): PushResult {
  const failures = relayReplySchema.parse(reply).logs ?? [];
  const listTokens = (pattern: RegExp) =>
    failures.filter(({ error }) => pattern.test(error)).map(({ token }) => token);
  return { invalidTokens: listTokens(INVALID_TOKEN_ERROR), unsentTokens: listTokens(UNSENT_TOKEN_ERROR) };
}

export function createPushRelay(relayUrl: string, iosBundleId: string): PushSender {
  const endpoint = `${relayUrl.replace(/(\/api\/push)?\/?$/, '')}/api/push`;
  return {
    async send(message, targets) {
      const nothingSent = { invalidTokens: [], unsentTokens: targets.map((target) => target.pushToken) };
      let response: Response;
      try {
        response = await fetch(endpoint, {
          method: 'POST',
          // A reused connection can fail after the write, which would leave the outcome unknown.
          headers: { 'content-type': 'application/json', connection: 'close' },
          body: JSON.stringify({ notifications: buildNotifications(message, targets, iosBundleId) }),
          signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
        });
      } catch (error) {
        if (connectErrorSchema.safeParse(error).success) return nothingSent;
        throw error;
      }

      if (response.ok) return parseRelayReply(await response.json());
      if (response.status < 500 || response.status === 503) return nothingSent;
      throw new Error(`The push relay returned status ${response.status}`);
    },
  };
}
