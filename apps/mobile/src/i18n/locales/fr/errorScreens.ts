export const errorScreens = {
  crash: {
    title: 'Un problème est survenu',
    message:
      'Sandglass a rencontré un problème inattendu. Vos plages enregistrées sont toujours là.',
    action: 'Réessayer',
  },
  notFound: {
    header: 'Page introuvable',
    title: 'Ce lien ne mène nulle part',
    message: 'Il est peut-être incomplet, ou nécessite une version plus récente de Sandglass.',
    action: 'Aller à l’accueil',
  },
};
