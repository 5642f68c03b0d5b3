import {generate} from 'selfsigned';
import {writeTemporaryFile} from '../support/files.js';

/** Creates a self-signed certificate for 127.0.0.1, and the variables that name its files. */
export async function createCertificate() {
  const {cert, private: key} = await generate(undefined, {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      {name: 'subjectAltName', altNames: [{type: 7, ip: '127.0.0.1'}]},
    ],
  });
  return {
    certificate: cert,
    environment: {
      TLS_CERTIFICATE_PATH: writeTemporaryFile(cert),
      TLS_KEY_PATH: writeTemporaryFile(key),
    },
  };
}
