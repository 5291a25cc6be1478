import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import selfsigned from 'selfsigned';

/** Writes a new self-signed pair for 127.0.0.1 into `folder`, over any older one. */
export const writeCertificate = async folder => {
  const pair = await selfsigned.generate(
    [{name: 'commonName', value: 'mx.dewpost.test'}],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        {name: 'subjectAltName', altNames: [{type: 7, ip: '127.0.0.1'}]},
      ],
    },
  );
  const [certFile, keyFile] = ['cert.pem', 'key.pem'].map(name =>
    join(folder, name),
  );
  await writeFile(certFile, pair.cert);
  await writeFile(keyFile, pair.private);
  return {cert: pair.cert, certFile, keyFile};
};
