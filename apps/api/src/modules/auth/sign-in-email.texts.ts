import type { Language } from '../../common/language.js';

export interface SignInEmailTexts {
  subject: string;
  title: string;
  body: string;
  button: string;
  validity: string;
  fallback: string;
  notRequested: string;
}

export const SIGN_IN_EMAIL_TEXTS: Record<Language, SignInEmailTexts> = {
  en: {
    subject: 'Your Sandglass sign-in link',
    title: 'Your beaches are one tap away',
    body: 'Open this link on your phone to sign in. Your places, routines and trips come with you.',
    button: 'Sign in to Sandglass',
    validity: 'The link works once and expires in 15 minutes.',
    fallback: 'If the button doesn’t work, copy this address into your phone’s browser:',
    notRequested:
      'Didn’t ask for this? You can ignore this e-mail. Nobody can sign in without the link.',
  },
  pt: {
    subject: 'A tua ligação para entrar no Sandglass',
    title: 'As tuas praias estão a um toque',
    body: 'Abre esta ligação no teu telemóvel para iniciares sessão. Os teus locais, rotinas e viagens vão contigo.',
    button: 'Iniciar sessão no Sandglass',
    validity: 'A ligação funciona uma vez e expira dentro de 15 minutos.',
    fallback: 'Se o botão não funcionar, copia este endereço para o navegador do telemóvel:',
    notRequested:
      'Não fizeste este pedido? Podes ignorar este e-mail. Ninguém consegue entrar sem a ligação.',
  },
  es: {
    subject: 'Tu enlace para entrar en Sandglass',
    title: 'Tus playas, a un solo toque',
    body: 'Abre este enlace en tu móvil para iniciar sesión. Tus lugares, rutinas y viajes van contigo.',
    button: 'Iniciar sesión en Sandglass',
    validity: 'El enlace funciona una vez y caduca en 15 minutos.',
    fallback: 'Si el botón no funciona, copia esta dirección en el navegador del móvil:',
    notRequested:
      '¿No lo has pedido tú? Puedes ignorar este correo. Nadie puede entrar sin el enlace.',
  },
  fr: {
    subject: 'Votre lien de connexion à Sandglass',
    title: 'Vos plages sont à portée de main',
    body: 'Ouvrez ce lien sur votre téléphone pour vous connecter. Vos lieux, routines et voyages vous suivent.',
    button: 'Se connecter à Sandglass',
    validity: 'Le lien fonctionne une seule fois et expire dans 15 minutes.',
    fallback:
      'Si le bouton ne fonctionne pas, copiez cette adresse dans le navigateur de votre téléphone\u00a0:',
    notRequested:
      'Vous n’avez rien demandé\u00a0? Ignorez cet e-mail. Personne ne peut se connecter sans ce lien.',
  },
  de: {
    subject: 'Dein Anmeldelink für Sandglass',
    title: 'Einmal tippen, und deine Strände sind da',
    body: 'Öffne diesen Link auf deinem Handy, um dich anzumelden. Deine Orte, Routinen und Reisen kommen mit.',
    button: 'Bei Sandglass anmelden',
    validity: 'Der Link funktioniert einmal und läuft in 15 Minuten ab.',
    fallback:
      'Falls der Button nicht funktioniert, kopiere diese Adresse in den Browser deines Handys:',
    notRequested:
      'Du hast das nicht angefordert? Dann ignoriere diese E-Mail. Ohne den Link kann sich niemand anmelden.',
  },
};
