import {z} from 'zod';

export const twoStepSetupSchema = z
  .object({
    key: z.string().describe('The TOTP secret, in Base32'),
    uri: z.string().describe('The otpauth:// link'),
    qrCodeRows: z
      .array(z.string())
      .describe('The QR code of `uri`, without its margin. "1" is dark.'),
    recoveryCodes: z.array(z.string()),
  })
  .meta({id: 'TwoStepSetup'});

export type TwoStepSetup = z.infer<typeof twoStepSetupSchema>;
