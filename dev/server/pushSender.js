/** Keeps each push, oldest first, in place of sending it. */
export const createPushSender = () => {
  const pushes = [];
  return {
    pushes,
    send: async (token, payload) => {
      pushes.push({token, payload});
    },
  };
};
