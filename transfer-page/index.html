<!doctype html>
<html lang="en" data-connection="{{connectionState}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Wi-Fi Transfer &middot; Hearmark</title>
    <link rel="icon" href="{{iconUrl}}" />
    <!-- styles -->
  </head>
  <body>
    <svg hidden>
      <symbol id="icon-alert" viewBox="0 0 24 24">
        <path
          d="M10.3 4a2 2 0 0 1 3.4 0l8 14a2 2 0 0 1-1.7 3H4a2 2 0 0 1-1.7-3zM12 9v4M12 17h.01"
        />
      </symbol>
      <symbol id="icon-check" viewBox="0 0 24 24"><path d="m4 12 5 5L20 6" /></symbol>
      <symbol id="icon-clock" viewBox="0 0 24 24">
        <circle cx="12" cy="12" r="9.5" />
        <path d="M12 6.5V12l3.5 2" />
      </symbol>
      <symbol id="icon-close" viewBox="0 0 24 24"><path d="m6 6 12 12M6 18 18 6" /></symbol>
      <symbol id="icon-lock" viewBox="0 0 24 24">
        <rect x="4" y="10.5" width="16" height="11" rx="2" />
        <path d="M7.5 10.5V7a4.5 4.5 0 0 1 9 0v3.5" />
      </symbol>
      <symbol id="icon-phone" viewBox="0 0 24 24">
        <rect x="5.5" y="2" width="13" height="20" rx="2" />
        <path d="M12 18h.01" />
      </symbol>
      <symbol id="icon-upload" viewBox="0 0 24 24">
        <path d="M12 15V3M7 8l5-5 5 5M3 15v4a2 2 0 0 0 2 2h14a2 2 0 0 0 2-2v-4" />
      </symbol>
      <symbol id="icon-waveform" viewBox="0 0 24 24">
        <path d="M2 10.5v3M6 6.5v11M10 3v18M14 8.5v7M18 5.5v13M22 10.5v3" />
      </symbol>
    </svg>

    <header>
      <img src="{{iconUrl}}" alt="" width="40" height="40" />
      <h1>Hearmark</h1>
      <div role="status">
        <p class="badge" data-visible-when="connected">
          <svg class="icon" aria-hidden="true"><use href="#icon-phone" /></svg>
          Connected to your phone
        </p>
        <p class="badge error" data-visible-when="unreachable">
          <svg class="icon" aria-hidden="true"><use href="#icon-phone" /></svg>
          Not connected
        </p>
      </div>
    </header>

    <main>
      <section class="card drop-zone" data-visible-when="connected">
        <div class="tile">
          <svg class="icon" aria-hidden="true"><use href="#icon-upload" /></svg>
        </div>
        <h2>Drop audio files here</h2>
        <p>They go straight to your phone, never through the internet.</p>
        <button id="choose-files" class="filled" type="button">Choose files</button>
        <input id="file-input" type="file" multiple hidden />
      </section>

      <section class="card" data-visible-when="unreachable">
        <div class="tile error">
          <svg class="icon" aria-hidden="true"><use href="#icon-phone" /></svg>
        </div>
        <h2>Can't reach your phone</h2>
        <p>
          Keep Wi-Fi Transfer open in Hearmark, with your phone and this computer on the same
          network. This page reconnects by itself.
        </p>
      </section>

      <form
        id="code-form"
        class="card"
        data-visible-when="codeMissing codeWrong codeExpired"
        novalidate
      >
        <div class="tile">
          <svg class="icon" aria-hidden="true"><use href="#icon-lock" /></svg>
        </div>
        <h2><label for="code-input">Enter the code from your phone</label></h2>
        <p id="code-hint">
          It's the last six digits of the address on the Wi-&NoBreak;Fi Transfer screen.
        </p>
        <div class="code-controls">
          <input
            id="code-input"
            inputmode="numeric"
            autocomplete="off"
            aria-describedby="code-hint code-error"
          />
          <button id="code-submit" class="filled">Connect</button>
        </div>
        <p id="code-error" role="alert"></p>
      </form>

      <section class="card" data-visible-when="blocked">
        <div class="tile error">
          <svg class="icon" aria-hidden="true"><use href="#icon-lock" /></svg>
        </div>
        <h2>Too many wrong codes</h2>
        <p>Stop Wi-Fi Transfer on your phone and start it again, then open the new address.</p>
      </section>

      <ul id="upload-list" aria-label="Files"></ul>
      <p id="announcement" class="visually-hidden" aria-live="polite"></p>
    </main>

    <template id="upload-row">
      <li class="row">
        <div class="tile">
          <svg class="icon" aria-hidden="true"><use /></svg>
        </div>
        <div class="row-body">
          <div class="row-heading">
            <bdi class="row-name"></bdi>
            <span class="row-percentage"></span>
          </div>
          <p class="row-detail"></p>
          <progress max="100"></progress>
        </div>
        <button type="button"></button>
      </li>
    </template>

    <!-- script -->
  </body>
</html>
