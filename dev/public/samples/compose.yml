# The reading group's wiki, for use on one laptop.
services:
  wiki:
    build: .
    ports:
      - '127.0.0.1:8080:8080'
    environment:
      TITLE: Tuesday Readers
      READ_ONLY: 'false'
    volumes:
      - pages:/srv/pages
    restart: unless-stopped

volumes:
  pages: {}
