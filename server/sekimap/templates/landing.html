<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ text.title }}</title>
    <style nonce="{{ nonce }}">
      body { box-sizing: border-box; min-height: 100vh; margin: 0; padding: 16px; display: grid; place-items: center; background: linear-gradient(#dae5f3, #eaecf8, #f0e4e1); color: #14141f; font: 15px/1.5 system-ui, sans-serif; }
      main { box-sizing: border-box; width: 100%; max-width: 440px; padding: 32px 24px; border-radius: 28px; background: #fff; box-shadow: 0 4px 14px rgb(20 20 31 / 6%); text-align: center; }
      svg { width: 72px; border-radius: 18px; }
      h1 { margin: 12px 0 0; font-size: 22px; }
      p { margin: 12px 0 20px; color: #565a6b; }
      a { display: block; padding: 14px; border-radius: 999px; background: #0369a1; color: #fff; font-size: 16px; font-weight: 600; text-decoration: none; }
      a + p { margin: 28px 0 12px; font-size: 13px; }
      code { display: block; padding: 14px 8px; border-radius: 16px; background: #f3f4f8; font-size: 17px; font-weight: 600; -webkit-user-select: all; user-select: all; }
    </style>
  </head>
  <body>
    <main>
      <svg viewBox="0 0 1024 1024" aria-hidden="true">
  <rect id="background" width="1024" height="1024" fill="#0369A1"/>
  <g id="mark">
    <path d="M214 530H340M684 530H810M214 740H810M272 530V740M752 530V740M400 740V848M624 740V848" fill="none" stroke="#7CC4EE" stroke-width="36" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="M512 164a196 196 0 0 0-196 196c0 122 132 274 180 326a22 22 0 0 0 32 0c48-52 180-204 180-326a196 196 0 0 0-196-196zm0 116a80 80 0 1 1 0 160 80 80 0 0 1 0-160z" fill="#FFFFFF" fill-rule="evenodd"/>
    <circle cx="512" cy="360" r="81" fill="#F97316"/>
  </g>
</svg>
      <h1>{{ text.title }}</h1>
      <div id="instructions" hidden>
        <p>{{ text.instruction }}</p>
        <a id="app-link" href="sekimap://{{ page_name }}">{{ text.open_app }}</a>
        <p>{{ text.code_instruction }}</p>
        <code id="code"></code>
      </div>
      <p id="missing-code">{{ text.missing_code }}</p>
    </main>
    <script nonce="{{ nonce }}">
      const code = location.hash.slice(1);
      if (/^[0-9A-Z-]{24}$/.test(code)) {
        document.getElementById('app-link').href += `?code=${code}`;
        document.getElementById('code').textContent = code;
        document.getElementById('instructions').hidden = false;
        document.getElementById('missing-code').hidden = true;
      }
    </script>
  </body>
</html>
