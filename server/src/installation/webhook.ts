/** A receiver of alerts that the site file names. Only `id` and `name` may reach a response or the log. */
export type Webhook = {
  id: string;
  name: string;
  url: string;
  /** The signing key, as `whsec_` and base64. */
  secret: string;
  bearerToken?: string;
};
