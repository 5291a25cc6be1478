/** As much of XMLHttpRequest as axios uses. `onSend` gets each call. */
export const xhrFor = onSend =>
  class {
    headers = {};
    onloadend = null;

    open(method, url) {
      Object.assign(this, {method, url: new URL(url)});
    }

    setRequestHeader(name, value) {
      this.headers[name] = value;
    }

    getAllResponseHeaders() {
      return '';
    }

    send(body) {
      const {method, url, headers} = this;
      this.timer = setTimeout(() => this.end('ontimeout'), this.timeout);
      this.call = {
        route: `${method} ${url.pathname}`,
        url,
        request: {method, headers, body},
        sentAt: Date.now(),
        open: true,
        fail: () => this.end('onerror'),
        answer: ({status, text}) =>
          this.end('onloadend', {status, responseText: text}),
      };
      onSend(this.call);
    }

    abort() {
      this.end('onabort');
    }

    end(handler, response) {
      if (this.call?.open) {
        this.call.open = false;
        clearTimeout(this.timer);
        Object.assign(this, response)[handler]();
      }
    }
  };
