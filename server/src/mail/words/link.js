import {pattern, terms} from './terms.js';

export const RESET = terms(`
  reset, recover, recovery, new password, set password, a password, change password, create password
  forgot*, zurücksetzen, zurückzusetzen, wiederherstell*, neues passwort, neues kennwort, vergessen
  réinitialis*, récupération, nouveau mot de passe, oublié, restablec*, recuperar, recupera
  recuperación, nueva contraseña, contraseña nueva, olvidaste, olvidado, redefin*, recuperação
  nova senha, esqueceu, reimposta*, nuova password, dimenticat*, opnieuw in*, nieuw wachtwoord
  resetten, vergeten, zreset*, resetuj, zapomnia*, nowe hasło, obnovit, nové heslo, återställ, glömt
  glemt, nulstil, tilbakestill, resetează, palauta, sıfırla*, atur ulang, đặt lại, сброс*, забыли
  восстанов*, скинути, επαναφορ*, 重置, 找回, 新密码, 重設, 再設定, リセット, 재설정, إعادة تعيين, איפוס, रीसेट
`);

export const VERIFY = terms(`
  confirm, confirming, verify, verifying, verification, validate, validation, activate, activating
  activation, reactivate, authenticate, authorize, authorise, approve, unlock, opt in, accept
  subscribe me, really yours, bestätige, bestätigen, bestätigungslink, zur bestätigung, verifizier*
  aktiviere, aktivieren, aktivierung*, freischalten, freizuschalten, annehmen, confirmer, confirmez
  confirme, vérifier, vérifiez, valider, validez, activer, activez, j'active, je valide, je vérifie
  bestätigst, aktivierst, confirmes, verifiques, actives, valides, accepter, confirmar*, confirma
  confírmal*, confirmo, verificar, verifica, verifique, verificación, comprobar, validar, valida
  activar*, activa, activación, aceptar, ativar, ative, aceitar, conferma, confermare, confermo
  verificare, convalida*, accetta, attiva, attivare, bevestig, bevestigen, accepteer, accepteren
  verifieer, verifiëren, activeer, activeren, potwierdź, potwierdzić, potwierdzam, zweryfik*
  aktywuj, aktywować, potvrdit, potvrďte, ověřit, ověřte, aktivovat, bekräfta, bekræft, bekreft
  verifiera, aktivera, aktiver, vahvista, megerősít*, erősít*, confirmați, activează, doğrula
  doğrulayın, doğrulamak, onayla, onaylayın, onaylamak, etkinleştir*, verifikasi, konfirmasi
  aktifkan, xác nhận, xác minh, xác thực, kích hoạt, подтвердит*, подтверждения, активир*, активации
  підтверд*, потвърд*, επιβεβαιωσ*, επαληθευσ*, 验证, 驗證, 激活, 啟用, 确认, 確認您, 確認電子, アドレスを確認, アドレスの確認
  本人確認, 登録を確認, 認証, 本登録, 有効化, 인증, 활성화, ยืนยัน, تأكيد, تفعيل, تأیید, تایید, אימות, אישור, सत्यापित
  पुष्टि
`);

/** Asks to confirm, activate or reset: the request, never "confirmed". */
export const CONFIRM = pattern`${VERIFY}|${RESET}`;

export const NO_PASSWORD = terms(`
  passwordless, no password, without a password, ohne passwort, kein passwort, sans mot de passe
  sin contraseña, sem senha, senza password
`);

const LOG_IN = terms(`
  sign in, sign me in, sign you in, signed in, signing in, sign into, log in, log me in, log you in
  logged in, one time link, angemeldet, votre session, ma session, log into, log on, magic*, magique
  mágico, access your, access my, access link, anmeld*, anzumelden, einloggen, einzuloggen
  connecter, connectez, connecte, connexion, accéder, sesión, sessão, entrar, entra, acced*, acceso
  accesso, acess*, ingresar, inlog*, zaloguj, zalogować, logowani*, přihlás*, logga in, logg inn
  log ind, kirjaudu, giriş, masuk, đăng nhập, войти, вход*, увійти, συνδεσ*, 登录, 登入, ログイン, サインイン
  로그인, เข้าสู่ระบบ, الدخول, ورود, התחבר, लॉगिन
`);

export const SIGN_IN = pattern`${LOG_IN}|${NO_PASSWORD}`;

export const FINISH = terms(`
  finish*, complete, set, choose, create, pick, change, update, abschließen, abzuschließen
  festlegen, ändern, vergeben, einrichten, finalis*, finaliz*, termine*, termina*, choisi*, défini*
  créer, modifier, changer, completa*, cambia*, crea, crear, elegir, elige, establec*, conclu*
  criar, alterar, voltooi*, dokończ*, zmień, ustaw, wijzig*, instellen, imposta, scegli, new, neu
  neues, nouveau, nueva, nova, nuova, nieuw, nowe, yeni, новый, заверш*, сменить, изменить, задать
  完成, 完了, 設定, 変更, 修改, 완료, 변경
`);

export const SIGN_UP = terms(`
  regist*, sign up, signing up, setup, setting up, up your account, up account, creating
  anmeldung, inscri*, alta, cadastro, iscrizione, rejestr*, регистрац*, 注册, 註冊, 登録, 가입
`);

export const OR = terms(`
  or, alternativ*, can also, oder, ou, o bien, o abre, o haz, o pulsa, o usa, oppure, lub, veya, или
  或, または, 또는
`);

export const MAILBOX = terms(`
  e mail*, mail, address, adres*, correo, dirección, endereço, indirizzo, e post*, почт*, адрес*, 邮箱
  郵件, 信箱, メール, 이메일
`);

const MEMBERSHIP = terms(`
  account*, identit*, device, your access, my access, recover access, subscri*, newsletter, *konto
  zugang, compte, votre accès, mon accès, abonn*, cuenta, tu acceso, mi acceso, recuperar acceso
  suscri*, conta, hesab*, akun, аккаунт*, подписк*, 账, 帳, アカウント, 계정
`);

export const ACCOUNT = pattern`${MAILBOX}|${MEMBERSHIP}`;

export const FOLLOW = terms(`
  open, visit, click, tap, follow, head to, go to, öffne*, klick*, besuche*, ouvre*, clique*
  suivez, abre, abra, pulsa, visita, clic, apri, clicca, klik*, откройте, перейдите, 点击, クリック, 클릭
`);

export const YES = terms('yes, ja, oui, sí, sim, tak, evet, да, はい');

export const LINK = terms(`
  *link, lien, enlace, ссылка, bağlantı*, 链接, リンク, 링크
`);

/** Labels that leave it to the words around them to say what the link does. */
export const NEUTRAL = terms(`
  here, link, click, tap, continue, proceed, get started, let's go, let me in, it's me, was me
  is me, join, hier, weiter, los, ici, lien, continuer, commencer, c'est moi, c'est parti, aquí
  enlace, continuar, empezar, comenzar, soy yo, qui, continua, tutaj, zde, här, her, buraya, sini
  đây, здесь, сюда, ссылк*, продолжить, тут, 这里, 這裡, 此处, 链接, こちら, リンク, 여기, هنا
`);

/** Parts of an address that tell what it does. */
export const ACTION_PATH = terms(`
  *confirm*, *verif*, *activat*, aktiv*, validat*, *reset*, recover*, *password*, *magic*, auth
  callback, doi, invit*, signup, regist*
`);
