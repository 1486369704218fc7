"""The pages that e-mailed links open, which lead into the app.

The code is the link's fragment. A browser never sends that, so no server or proxy can log it.
"""

import secrets
from typing import Literal

from flask import Blueprint, Response, current_app, render_template, request

from sekimap.enums import Language

PageName = Literal["invitation", "password-reset"]

blueprint = Blueprint("landing_pages", __name__)

TITLES: dict[Language, dict[PageName, str]] = {
    "en": {"invitation": "You are invited to Sekimap", "password-reset": "Reset your password"},
    "ja": {"invitation": "Sekimapへの招待", "password-reset": "パスワードの再設定"},
}
TEXTS: dict[Language, dict[str, str]] = {
    "en": {
        "instruction": "Continue on the phone or tablet that has Sekimap.",
        "open_app": "Open Sekimap",
        "code_instruction": "If the app does not open, enter this code from its sign-in screen.",
        "missing_code": "This link is incomplete. Open Sekimap and paste the code from the e-mail.",
    },
    "ja": {
        "instruction": "Sekimapをインストールした端末で続けてください。",
        "open_app": "Sekimapを開く",
        "code_instruction": "アプリが開かない場合は、ログイン画面からこのコードを入力します。",
        "missing_code": "リンクが不完全です。Sekimapを開き、メールのコードを貼り付けてください。",
    },
}


def build_link(page_name: PageName, language: Language, code: str) -> str:
    return f"{current_app.config['PUBLIC_URL']}/{page_name}?language={language}#{code}"


@blueprint.get("/<any(invitation, 'password-reset'):page_name>")
def show_landing_page(page_name: PageName) -> Response:
    language: Language = "ja" if request.args.get("language") == "ja" else "en"
    text = {"title": TITLES[language][page_name], **TEXTS[language]}
    nonce = secrets.token_urlsafe()
    html = render_template(
        "landing.html", page_name=page_name, language=language, text=text, nonce=nonce
    )
    policy = (
        f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; "
        "base-uri 'none'; frame-ancestors 'none'"
    )
    return Response(html, headers={"Content-Security-Policy": policy, "Cache-Control": "no-store"})
