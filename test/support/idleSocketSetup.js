// Loading a test file blocks this process for seconds, in which an emulator can close a socket that
// fetch keeps alive. A pause lets fetch notice, so that it does not send a request on that socket.
beforeAll(() => new Promise((resolve) => setTimeout(resolve, 50)));
