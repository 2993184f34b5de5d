import Handlebars from 'handlebars';
import type { Language } from '../../common/language.js';
import { SIGN_IN_EMAIL_TEXTS, type SignInEmailTexts } from './sign-in-email.texts.js';

interface SignInEmailInput {
  language: Language;
  link: string;
  headerImageUrl: string;
}

// Mail clients ignore most CSS, hence tables and inline styles. Those that support the media query
// get the Night colours.
const renderHtml = Handlebars.compile<SignInEmailInput & SignInEmailTexts>(`<!doctype html>
<html lang="{{language}}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{subject}}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #08161f !important; }
        .card { background: #112531 !important; }
        .card, .rule { border-color: #1f3946 !important; }
        .title { color: #eaf5f6 !important; }
        .text { color: #9db4bd !important; }
        .link { color: #5edcd0 !important; }
        .button { background: #5edcd0 !important; color: #06262a !important; }
      }
    </style>
  </head>
  <body class="page" style="margin:0;background:#f3faf9">
    <div style="display:none">{{validity}}</div>
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="font-family:Pretendard,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
      <tr><td align="center" style="padding:24px 16px">
        <table role="presentation" class="card" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;background:#ffffff;border:1px solid #e0ebec;border-radius:28px">
          <tr><td>
            <img src="{{headerImageUrl}}" alt="Sandglass" width="480" style="display:block;width:100%;border-radius:27px 27px 0 0;background:#8fdceb;color:#0c2530;font-size:24px;font-weight:800;line-height:88px;text-align:center">
          </td></tr>
          <tr><td style="padding:28px 24px 24px">
            <h1 class="title" style="margin:0 0 12px;color:#0c2530;font-size:26px;font-weight:800;line-height:31px;letter-spacing:-0.5px">{{title}}</h1>
            <p class="text" style="margin:0 0 24px;color:#4a626c;font-size:16px;line-height:24px">{{body}}</p>
            <table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr>
              <td class="button" align="center" style="background:#0b7a75;border-radius:20px">
                <a class="button" href="{{{link}}}" target="_blank" style="display:block;padding:17px 16px;border-radius:20px;color:#ffffff;font-size:17px;font-weight:700;line-height:22px;text-decoration:none">{{button}}</a>
              </td>
            </tr></table>
            <p class="text" style="margin:12px 0 24px;color:#4a626c;font-size:13px;line-height:19px;text-align:center">{{validity}}</p>
            <p class="text rule" style="margin:0;padding-top:20px;border-top:1px solid #e0ebec;color:#4a626c;font-size:13px;line-height:19px">
              {{fallback}}<br><a class="link" href="{{{link}}}" target="_blank" style="color:#0b7a75;word-break:break-all">{{{link}}}</a>
            </p>
          </td></tr>
        </table>
        <p class="text" style="max-width:400px;margin:20px 0 0;color:#4a626c;font-size:13px;line-height:19px">{{notRequested}}</p>
      </td></tr>
    </table>
  </body>
</html>`);

/**
 * `input.link` is written unescaped, so that it reads the same in both parts. It must consist
 * of the configured URL and a base64url token only.
 */
export function renderSignInEmail(input: SignInEmailInput) {
  const texts = SIGN_IN_EMAIL_TEXTS[input.language];
  return {
    subject: texts.subject,
    text: [texts.title, texts.body, input.link, texts.validity, texts.notRequested].join('\n\n'),
    html: renderHtml({ ...input, ...texts }),
  };
}
