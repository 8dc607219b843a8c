fn main() {
    // `embed_migrations!` does not tell Cargo about a new migration directory.
    println!("cargo:rerun-if-changed=migrations");
}
