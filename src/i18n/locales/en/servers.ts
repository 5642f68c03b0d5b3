export const servers = {
  title: 'Choose a server',
  subtitle: 'Lintel connects to your site’s access control.',
  listTitle: 'Servers',
  saved: 'Saved servers',
  current: 'Signed in',
  empty: {
    title: 'Add your first server.',
    message: 'Your administrator can give you its address.',
  },
  add: 'Add server',
  edit: 'Edit server',
  editNamed: 'Edit {{name}}',
  name: 'Name',
  namePlaceholder: 'Head office',
  host: 'Host',
  hostPlaceholder: 'access.example.com',
  port: 'Port',
  useTls: 'Secure connection (TLS)',
  test: 'Test connection',
  save: 'Save server',
  connected: 'Connected · version {{version}}',
  modules: 'Modules: {{moduleNames}}',
  noModules: 'No video or intrusion module',
  moduleNames: {
    video: 'Video',
    intrusion: 'Intrusion',
  },
  duplicate: 'This address is already saved as {{name}}.',
  addressChangeWarning: 'Saving a new address signs you out.',
  failures: {
    unreachable: {
      title: 'Server unreachable',
      message:
        'Check the host, the port and that the server’s certificate is trusted.',
    },
    timeout: {
      title: 'The server did not answer in time',
      message: 'Check that you are on the site’s network or VPN.',
    },
    notLintel: {
      title: 'Not a Lintel server',
      message:
        'Something else answers at this address. Check the host and the port.',
    },
  },
  errors: {
    nameRequired: 'Enter a name',
    hostRequired: 'Enter the host',
    hostInvalid: 'Enter a host name or an IP address',
    portInvalid: '1 to 65535',
  },
  delete: {
    action: 'Delete server',
    title: 'Delete {{name}}?',
    message:
      'Its session and saved data are removed from this device. Nothing changes on the server.',
  },
  switch: {
    action: 'Switch server',
    title: 'Switch to {{name}}?',
    message: 'You will be signed out of the current server.',
  },
};
