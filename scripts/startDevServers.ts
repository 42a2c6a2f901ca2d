import concurrently from 'concurrently';

// Raw mode hands the terminal to Expo, which needs it for the QR code and its keys. Expo then receives Ctrl-C as a key
// and exits successfully, which stops the server. A server that fails to start leaves Expo running.
const { result } = concurrently(['npm run --silent --prefix server dev', 'expo start dev'], {
  raw: true,
  killOthersOn: ['success'],
  successCondition: 'command-1',
});

result.catch(() => {
  process.exitCode = 1;
});
